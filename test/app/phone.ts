import type { Account } from '@miska/core/contract/account';
import type { GoalData } from '@miska/core/profiles/goal';
import type { Profile } from '@miska/core/profiles/profile';
import { createFakeServices, type FakeServices } from '@test/fakes/create-fake-services';
import { buildAccount, buildGoal, buildProfile, NOW } from '@test/fixtures/builders';

import { storeAccount } from '@/db/account-cache';
import type { Database } from '@/db/database';
import { saveGoal } from '@/db/goals';
import { createProfile } from '@/db/profiles';
import { updateSyncState } from '@/db/sync-state';
import type { Preferences } from '@/stores/preferences-store';
import { openAccountDatabase } from '@/use-cases/account-storage';
import { createAppRuntime } from '@/use-cases/app-runtime';

import { API_URL, backend } from './mock-backend';

interface PhoneOptions {
  account?: Partial<Account>;
  preferences?: Partial<Preferences>;
  goal?: Partial<GoalData>;
}

export interface Phone {
  services: FakeServices;
  /** For seeding before `renderApp` and for assertions. The app sees none of its change events. */
  database: Database;
  profile: Profile;
}

/** Prepares a phone that is signed in to the mock backend's account, with one profile, "Mum". */
export async function createSignedInPhone(options: PhoneOptions = {}): Promise<Phone> {
  const account = buildAccount(options.account);
  backend.account = account;

  const services = createFakeServices(API_URL);
  const { authStore, preferencesStore } = createAppRuntime(services);
  authStore.setState({ accountId: account.id });
  preferencesStore.setState({ onboardingStep: 'complete', ...options.preferences });
  await services.tokenStorage.writeToken(account.id, 'session-token');

  const database = await openAccountDatabase(services, account.id);
  storeAccount(database, account);
  updateSyncState(database, { lastSyncedAt: NOW.toISOString() });
  const profile = createProfile(database, buildProfile());
  saveGoal(database, profile.id, buildGoal(options.goal));
  // Profiles are ordered by createdAt, so one that a test adds has to be later.
  jest.advanceTimersByTime(1);
  return { services, database, profile };
}
