import { DEV_APPLE_IDENTITY_TOKEN } from '@dev/server/apple-token';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, useColorScheme } from 'react-native';

import type { AppleSignIn } from '@/services/apple-sign-in/apple-sign-in';

function PreviewAppleButton({ onPress }: { onPress: () => void }): ReactNode {
  const isDark = useColorScheme() === 'dark';
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={[styles.button, { backgroundColor: isDark ? 'white' : 'black' }]}
    >
      <Text style={[styles.label, { color: isDark ? 'black' : 'white' }]}>Sign in with Apple</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { height: 52, borderRadius: 26, alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 19, fontWeight: '500' },
});

export const previewAppleSignIn: AppleSignIn = {
  Button: PreviewAppleButton,
  requestCredential: async () => ({
    identityToken: DEV_APPLE_IDENTITY_TOKEN,
    authorizationCode: randomUUID(),
    nonce: randomUUID(),
  }),
};
