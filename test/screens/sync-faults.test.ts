import { screen } from '@testing-library/react-native';
import { completeOnboarding, signInByEmail } from '@test/app/first-run';
import { API_URL, backend, createErrorResponse, mockServer } from '@test/app/mock-backend';
import { createSignedInPhone } from '@test/app/phone';
import { pressControl, renderApp, setAppState } from '@test/app/render-app';
import { createFakeServices } from '@test/fakes/create-fake-services';
import { buildWaterEntry } from '@test/fixtures/builders';
import { http } from 'msw';

import migrations from '@/db/migrations/migrations';
import { createWaterEntry } from '@/db/water-entries';

const CONSENT_AT = '2027-01-07T10:00:00.000Z';

async function createPhoneWithUnsyncedWater() {
  const { services, database, profile } = await createSignedInPhone();
  createWaterEntry(database, buildWaterEntry(profile.id));
  return services;
}

function failNextRequest(status, code) {
  mockServer.use(http.all('*', () => createErrorResponse(status, code), { once: true }));
}

function listPushedTypes() {
  return backend.records.map(({ type }) => type);
}

describe('an expired session', () => {
  it('asks for sign-in', async () => {
    const services = await createPhoneWithUnsyncedWater();
    failNextRequest(401, 'unauthorized');

    await renderApp(services);

    expect(screen.getByText(/^Your session has expired/)).toBeOnTheScreen();
  });

  it('keeps unsynced changes and sends them after the sign-in', async () => {
    const services = await createPhoneWithUnsyncedWater();
    failNextRequest(401, 'unauthorized');
    await renderApp(services);

    await signInByEmail();

    expect(screen.getByText('250 / 2,000 ml')).toBeOnTheScreen();
    expect(listPushedTypes()).toContain('waterEntry');
  });

  it('does not apply the consent toggle of onboarding again', async () => {
    await renderApp(createFakeServices(API_URL));
    await completeOnboarding();
    await signInByEmail();
    backend.account.aiConsentAt = CONSENT_AT;
    failNextRequest(401, 'unauthorized');
    await setAppState('active');

    await signInByEmail();

    expect(backend.account.aiConsentAt).toBe(CONSENT_AT);
  });
});

it('stays signed in while the keychain is unreadable, and syncs afterwards', async () => {
  const services = await createPhoneWithUnsyncedWater();
  services.tokenStorage.setReadsFailing(true);
  await renderApp(services);
  expect(listPushedTypes()).toEqual([]);
  services.tokenStorage.setReadsFailing(false);

  await setAppState('active');

  expect(screen.getByText('250 / 2,000 ml')).toBeOnTheScreen();
  expect(listPushedTypes()).toContain('waterEntry');
});

it('erases the phone when a push finds the account deleted', async () => {
  const services = await createPhoneWithUnsyncedWater();
  mockServer.use(
    http.post(`${API_URL}/sync/push`, () => createErrorResponse(410, 'account_deleted')),
  );

  await renderApp(services);

  expect(screen.getByText('The account and its records were deleted.')).toBeOnTheScreen();
  expect(services.databaseStorage.listFiles()).toEqual([]);
});

it('offers Retry after a failed migration, and loses nothing', async () => {
  const services = await createPhoneWithUnsyncedWater();
  const { entries } = migrations.journal;
  const failingEntry = { ...entries[0], idx: 9999, when: Number.MAX_SAFE_INTEGER };
  const failingSql = 'DELETE FROM records;--> statement-breakpoint DROP TABLE missing;';
  const journalMock = jest.replaceProperty(migrations, 'journal', {
    entries: [...entries, failingEntry],
  });
  jest.replaceProperty(migrations, 'migrations', { ...migrations.migrations, m9999: failingSql });
  // React logs the error that the boundary catches.
  const consoleMock = jest.spyOn(console, 'error').mockImplementation();
  await renderApp(services);
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  journalMock.restore();
  consoleMock.mockRestore();

  await pressControl('Retry');

  expect(screen.getByText('250 / 2,000 ml')).toBeOnTheScreen();
});
