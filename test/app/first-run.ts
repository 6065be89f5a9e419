import { DOUBLE_TAP_INTERVAL_MS } from '@/components/form/use-double-tap-guard';

import { SIGN_IN_CODE } from './mock-backend';
import { advanceTime, fillField, pressControl } from './render-app';

export async function acceptDisclaimer(): Promise<void> {
  await pressControl('Continue');
  await pressControl('I understand', 'checkbox');
  await pressControl('Continue');
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
}

export async function completeOnboarding(): Promise<void> {
  await acceptDisclaimer();
  await pressControl('Continue');
}

export async function signInByEmail(code = SIGN_IN_CODE): Promise<void> {
  await fillField('Email', 'parent@example.com');
  await pressControl('Send code');
  await fillField('Code', code);
  await pressControl('Sign in');
}
