import { Button } from 'react-native';

import type { AppleSignIn } from '@/services/apple-sign-in/apple-sign-in';

type AppleSignInOutcome = 'success' | 'cancel' | 'failure';

export interface FakeAppleSignIn extends AppleSignIn {
  setOutcome(outcome: AppleSignInOutcome): void;
}

export function createFakeAppleSignIn(): FakeAppleSignIn {
  let outcome: AppleSignInOutcome = 'success';

  return {
    Button: ({ onPress }) => <Button title="Sign in with Apple" onPress={onPress} />,
    async requestCredential() {
      if (outcome === 'failure') {
        throw new Error('The authorization attempt failed');
      }
      if (outcome === 'cancel') {
        return null;
      }
      return { identityToken: 'identity-token', authorizationCode: 'code', nonce: 'nonce' };
    },
    setOutcome(value) {
      outcome = value;
    },
  };
}
