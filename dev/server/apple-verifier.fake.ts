import type { AppleVerifier } from '@miska/server/auth/apple-verifier';
import { ApiError } from '@miska/server/http/api-error';

import { DEV_APPLE_IDENTITY_TOKEN } from './apple-token';

export const fakeAppleVerifier: AppleVerifier = {
  async verifyCredential({ identityToken }) {
    if (identityToken !== DEV_APPLE_IDENTITY_TOKEN) {
      throw new ApiError('invalid_apple_token');
    }
    return {
      appleUserId: 'dev-apple-user',
      verifiedEmail: 'apple@miska.test',
      refreshToken: 'dev-apple-refresh-token',
    };
  },
  async revokeToken() {},
};
