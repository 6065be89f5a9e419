import type { AppleRequest } from '@miska/core/contract/auth';
import type { ComponentType } from 'react';

export type AppleCredential = Omit<AppleRequest, 'timeZone'>;

export interface AppleSignIn {
  /** Apple requires its own button. */
  Button: ComponentType<{ onPress: () => void }>;
  /** Resolves to `null` if the user cancels. */
  requestCredential(): Promise<AppleCredential | null>;
}
