import { screen } from '@testing-library/react-native';
import { completeOnboarding, signInByEmail } from '@test/app/first-run';
import { API_URL, backend, mockServer } from '@test/app/mock-backend';
import { createSignedInPhone } from '@test/app/phone';
import { pressControl, renderApp } from '@test/app/render-app';
import { requestSignOut, setAirplaneMode, switchAiConsent } from '@test/app/settings';
import { createFakeServices } from '@test/fakes/create-fake-services';
import {
  buildAccount,
  buildMeal,
  buildProfile,
  buildWaterEntry,
  NOW,
} from '@test/fixtures/builders';
import { http } from 'msw';

import { createMeal } from '@/db/meals';
import { createProfile } from '@/db/profiles';
import { createWaterEntry } from '@/db/water-entries';

describe('with a connection', () => {
  it('sends unsynced changes first', async () => {
    const { services, database, profile } = await createSignedInPhone();
    await renderApp(services, '/settings');
    createWaterEntry(database, buildWaterEntry(profile.id));

    await requestSignOut();

    expect(backend.records.map(({ type }) => type)).toEqual(['profile', 'goal', 'waterEntry']);
    expect(screen.getByText('Sign in to Miska')).toBeOnTheScreen();
  });

  it('revokes the token on the server', async () => {
    const authorizationHeaders = [];
    mockServer.use(
      http.delete(`${API_URL}/auth/session`, ({ request }) => {
        authorizationHeaders.push(request.headers.get('Authorization'));
      }),
    );
    const { services } = await createSignedInPhone();
    await renderApp(services, '/settings');

    await requestSignOut();

    expect(authorizationHeaders).toEqual(['Bearer session-token']);
  });

  it('clears the widgets and the watch', async () => {
    const { services } = await createSignedInPhone();
    await renderApp(services, '/settings');

    await requestSignOut();

    expect(services.watchBridge.getWidgetSnapshot()).toBeNull();
    expect(services.watchBridge.getContext()).toEqual({ snapshot: null, acknowledgedIds: [] });
  });

  it('keeps the databases and the photos', async () => {
    const { services } = await createSignedInPhone();
    const photoPath = await services.fileStorage.importFile(backend.account.id, 'file:///a.jpg');
    await renderApp(services, '/settings');

    await requestSignOut();

    expect(services.databaseStorage.listFiles()).toHaveLength(2);
    expect(services.fileStorage.listPaths()).toEqual([photoPath]);
  });
});

describe('in airplane mode', () => {
  async function renderWithUnsyncedProfileAndGoal() {
    const { services } = await createSignedInPhone();
    setAirplaneMode(services, true);
    await renderApp(services, '/settings');
    return services;
  }

  it('shows the number of unsynced changes', async () => {
    await renderWithUnsyncedProfileAndGoal();

    await requestSignOut();

    expect(screen.getByText('2 changes aren’t synced')).toBeOnTheScreen();
  });

  it('counts a withdrawn consent as an unsynced change', async () => {
    const { services } = await createSignedInPhone();
    await renderApp(services, '/settings');
    setAirplaneMode(services, true);
    await switchAiConsent(false);

    await requestSignOut();

    expect(screen.getByText('1 change isn’t synced')).toBeOnTheScreen();
  });

  it('stays signed in on Cancel', async () => {
    const services = await renderWithUnsyncedProfileAndGoal();
    await requestSignOut();

    await pressControl('Cancel');

    expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
    expect(services.tokenStorage.listAccountIds()).toHaveLength(1);
  });

  it('signs out and removes the token after the warning', async () => {
    const services = await renderWithUnsyncedProfileAndGoal();
    await requestSignOut();

    await pressControl('Sign out anyway');

    expect(screen.getByText('Sign in to Miska')).toBeOnTheScreen();
    expect(services.tokenStorage.listAccountIds()).toEqual([]);
  });

  it('sends the unsynced changes at the next sign-in', async () => {
    const services = await renderWithUnsyncedProfileAndGoal();
    await requestSignOut();
    await pressControl('Sign out anyway');

    setAirplaneMode(services, false);
    await signInByEmail();

    expect(backend.records.map(({ type }) => type)).toEqual(['profile', 'goal']);
  });
});

describe('with a second account on the same phone', () => {
  const SECOND_ACCOUNT_ID = '5d2e8a47-1c3b-4f69-8e70-9a4b6c1d2e03';
  const SECOND_PROFILE_ID = '7f6a1b3c-9d24-4e85-a1c7-2b8d4e6f0a04';

  /** Returns the function that signs out and signs in to the first account again. */
  async function switchToSecondAccount() {
    await pressControl('Settings');
    await requestSignOut();
    const { account, records } = backend;
    backend.account = buildAccount({ id: SECOND_ACCOUNT_ID, activeProfileId: SECOND_PROFILE_ID });
    backend.records = [
      {
        type: 'profile',
        id: SECOND_PROFILE_ID,
        profileId: SECOND_PROFILE_ID,
        updatedAt: NOW.toISOString(),
        data: { ...buildProfile({ name: 'Guest' }), createdAt: NOW.toISOString() },
      },
    ];
    await signInByEmail();

    return async function switchToFirstAccount() {
      await pressControl('Settings');
      await requestSignOut();
      Object.assign(backend, { account, records });
      await signInByEmail();
    };
  }

  async function renderWithMeal() {
    const { services, database, profile } = await createSignedInPhone();
    createMeal(database, buildMeal(profile.id));
    await renderApp(services);
    return services;
  }

  it('shows it nothing of the first account', async () => {
    const services = await renderWithMeal();

    await switchToSecondAccount();

    expect(screen.queryByText(/Boiled eggs|Mum/)).not.toBeOnTheScreen();
    expect(services.watchBridge.getWidgetSnapshot()).toMatchObject({
      profileName: 'Guest',
      kcalEaten: 0,
    });
  });

  it('brings back the records of the first account at its next sign-in', async () => {
    await renderWithMeal();
    const switchToFirstAccount = await switchToSecondAccount();

    await switchToFirstAccount();

    expect(screen.getByRole('button', { name: /^Boiled eggs/ })).toBeOnTheScreen();
  });

  it('brings back the active profile of the first account', async () => {
    const { services, database } = await createSignedInPhone();
    await renderApp(services);
    const child = createProfile(database, buildProfile({ name: 'Child' }));
    backend.account.activeProfileId = child.id;
    const switchToFirstAccount = await switchToSecondAccount();

    await switchToFirstAccount();

    expect(services.watchBridge.getWidgetSnapshot().profileName).toBe('Child');
  });
});

describe('on Profile Setup', () => {
  beforeEach(async () => {
    backend.account = buildAccount({ authUserId: 'parent@example.com' });
    await renderApp(createFakeServices(API_URL));
    await completeOnboarding();
    await signInByEmail();
  });

  it('names the address that was used', () => {
    expect(screen.getByText('Signed in as parent@example.com')).toBeOnTheScreen();
  });

  it('returns to Sign-in with no profile created', async () => {
    await requestSignOut();

    expect(screen.getByText('Sign in to Miska')).toBeOnTheScreen();
    expect(backend.records).toEqual([]);
  });
});
