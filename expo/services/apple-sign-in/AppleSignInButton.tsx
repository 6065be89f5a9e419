import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

const BUTTON_HEIGHT = 52;

export function AppleSignInButton({ onPress }: { onPress: () => void }): ReactNode {
  const isDark = useColorScheme() === 'dark';
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={
        isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK
      }
      cornerRadius={BUTTON_HEIGHT / 2}
      style={{ width: '100%', height: BUTTON_HEIGHT }}
      onPress={onPress}
    />
  );
}
