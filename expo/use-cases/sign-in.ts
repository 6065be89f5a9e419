import type { Account, AccountUpdate } from '@miska/core/contract/account';
import type { SignInResponse } from '@miska/core/contract/auth';

import { getAccount, hasAccount, storeAccount, updateAccount } from '@/db/account-cache';
import { runTransaction } from '@/db/database';
import { hasProfile } from '@/db/record-queries';
import { getDeviceTimeZone } from '@/i18n/device-locale';
import type { Preferences } from '@/stores/preferences-store';

import { openAccountDatabase } from './account-storage';
import type { AppRuntime } from './app-runtime';

function buildAccountUpdate(account: Account, preferences: Preferences): AccountUpdate {
  const { language, units, disclaimerAcceptedAt, onboardingChoices } = preferences;
  const isNewAccount = account.disclaimerAcceptedAt === null;
  if (isNewAccount && disclaimerAcceptedAt) {
    return { ...onboardingChoices, language, units, disclaimerAcceptedAt };
  }
  return onboardingChoices;
}

async function completeSignIn(
  runtime: AppRuntime,
  { token, account }: SignInResponse,
): Promise<void> {
  const { services, authStore, preferencesStore } = runtime;
  await services.tokenStorage.writeToken(account.id, token);

  const database = await openAccountDatabase(services, account.id);
  const isNewPhone = !hasAccount(database);
  runTransaction(database, () => {
    storeAccount(database, account);
    updateAccount(database, buildAccountUpdate(account, preferencesStore.getState()));
  });

  const { language, units, activeProfileId } = getAccount(database);
  if (isNewPhone) {
    preferencesStore.setState({ language, units });
  }
  // The stored `activeProfileId` can belong to the account that was signed in before.
  const storedProfileId = preferencesStore.getState().activeProfileId;
  if (storedProfileId === null || !hasProfile(database, storedProfileId)) {
    preferencesStore.setState({ activeProfileId });
  }
  preferencesStore.setState({ onboardingChoices: {} });
  // A server backup can restore a deleted account, whose watch messages must then be kept again.
  const erasedAccountIds = authStore.getState().erasedAccountIds.filter((id) => id !== account.id);
  authStore.setState({ accountId: account.id, signOutReason: null, erasedAccountIds });
}

export async function signInWithCode(
  runtime: AppRuntime,
  email: string,
  code: string,
): Promise<void> {
  const response = await runtime.authApi.verifyCode({ email, code, timeZone: getDeviceTimeZone() });
  await completeSignIn(runtime, response);
}

export async function signInWithApple(runtime: AppRuntime): Promise<void> {
  const credential = await runtime.services.appleSignIn?.requestCredential();
  if (credential) {
    const request = { ...credential, timeZone: getDeviceTimeZone() };
    await completeSignIn(runtime, await runtime.authApi.verifyAppleCredential(request));
  }
}
