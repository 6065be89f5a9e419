import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '@/design-system/ToastHost';
import { useColors } from '@/design-system/use-colors';

/** Hosts what every screen shares: theme, gestures, keyboard, sheets and toasts. */
export function AppShell({ children }: PropsWithChildren): ReactNode {
  const colors = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const navigationColors = {
    primary: colors.action,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.track,
    notification: colors.ai,
  };

  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors.page]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
          <ToastHost>
            <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
          </ToastHost>
          <StatusBar style="auto" />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
