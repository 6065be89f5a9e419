import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, type Ref, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/design-system/Layout';
import { spacing } from '@/design-system/tokens';
import { useColors } from '@/design-system/use-colors';

interface ScreenFrameProps {
  header?: ReactNode;
  children: ReactNode;
}

/** The page under the status bar, for a screen that brings its own list. */
export function ScreenFrame({ header, children }: ScreenFrameProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  // A deep link can make any screen the first one.
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <Column flex={1} style={{ backgroundColor: colors.page, paddingTop: insets.top }}>
      {header}
      {children}
    </Column>
  );
}

interface ScreenProps extends ScreenFrameProps {
  /** Pinned to the bottom edge, and above the keyboard while that is open. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A scrolling page that keeps the focused field clear of the keyboard and the footer. */
export function Screen({ header, footer, scrollRef, children }: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenFrame header={header}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[
          styles.content,
          !footer && { paddingBottom: spacing.xl + insets.bottom },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - insets.bottom)}
            style={[
              styles.footer,
              {
                backgroundColor: colors.page,
                borderColor: colors.track,
                paddingBottom: spacing.md + insets.bottom,
              },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
