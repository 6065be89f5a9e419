import { screen } from '@testing-library/react-native';
import { signInByEmail } from '@test/app/first-run';
import { API_URL, backend, createErrorResponse, mockServer } from '@test/app/mock-backend';
import { createSignedInPhone } from '@test/app/phone';
import {
  fillField,
  flushPendingWork,
  pressControl,
  renderApp,
  restartApp,
  setAppState,
} from '@test/app/render-app';
import { setAirplaneMode } from '@test/app/settings';
import { buildAccount } from '@test/fixtures/builders';
import { buildWaterMessage } from '@test/fixtures/watch-messages';
import { http } from 'msw';

import { updateSyncState } from '@/db/sync-state';
import { openAccountDatabase } from '@/use-cases/account-storage';

const OTHER_ACCOUNT_ID = 'a0000000-0000-4000-8000-000000000000';
const PROFILE_ID = 'b0000000-0000-4000-8000-000000000000';

const INTACT_STORAGE = {
  databaseCount: 2,
  fileCount: 1,
  tokenCount: 1,
  inboxEntryCount: 1,
  hasSnapshot: true,
};
const ERASED_STORAGE = {
  databaseCount: 0,
  fileCount: 0,
  tokenCount: 0,
  inboxEntryCount: 0,
  hasSnapshot: false,
};

async function summarizeStorage({ databaseStorage, fileStorage, tokenStorage, watchBridge }) {
  return {
    databaseCount: databaseStorage.listFiles().length,
    fileCount: fileStorage.listPaths().length,
    tokenCount: tokenStorage.listAccountIds().length,
    inboxEntryCount: (await watchBridge.readInbox()).length,
    hasSnapshot: Boolean(watchBridge.getWidgetSnapshot() ?? watchBridge.getContext().snapshot),
  };
}

/** A watch message stays in the inbox while the first pull is incomplete. */
function addWaitingWatchMessage({ services, database, profile }) {
  updateSyncState(database, { lastSyncedAt: null });
  mockServer.use(
    http.get(`${API_URL}/sync/pull`, () => createErrorResponse(503, 'service_unavailable')),
  );
  services.watchBridge.deliverMessage(buildWaterMessage(profile.id));
}

async function renderPopulatedPhone(initialUrl, phoneOptions) {
  const phone = await createSignedInPhone(phoneOptions);
  await phone.services.fileStorage.importFile(backend.account.id, 'file:///meal.jpg');
  addWaitingWatchMessage(phone);
  await renderApp(phone.services, initialUrl);
  return phone.services;
}

async function confirmDeletion(confirmation = 'DELETE') {
  await pressControl('Continue to delete');
  await fillField('Type DELETE to confirm', confirmation);
  await pressControl('Delete for good');
}

describe('the confirmation', () => {
  it.each(['DELETE', 'delete', '  Delete '])('accepts "%s"', async (confirmation) => {
    await renderPopulatedPhone('/delete-account');

    await confirmDeletion(confirmation);

    expect(screen.getByText('The account and its records were deleted.')).toBeOnTheScreen();
  });

  it.each(['', 'delet'])('refuses "%s"', async (confirmation) => {
    const services = await renderPopulatedPhone('/delete-account');

    await confirmDeletion(confirmation);

    expect(screen.getByRole('alert')).toHaveTextContent('Type the word DELETE');
    expect(await summarizeStorage(services)).toEqual(INTACT_STORAGE);
  });

  it('is a Ukrainian word in Ukrainian', async () => {
    await renderPopulatedPhone('/delete-account', { preferences: { language: 'uk' } });

    await pressControl('Перейти до видалення');
    await fillField('Для підтвердження введіть ВИДАЛИТИ', ' видалити ');
    await pressControl('Видалити назавжди');

    expect(screen.getByText('Обліковий запис і всі його дані видалено.')).toBeOnTheScreen();
  });
});

describe('the erasure', () => {
  it('leaves no database, file, token, inbox entry or snapshot', async () => {
    const services = await renderPopulatedPhone('/settings');
    await pressControl('Delete account');

    await confirmDeletion();

    expect(await summarizeStorage(services)).toEqual(ERASED_STORAGE);
  });

  it('keeps the database of another account', async () => {
    const services = await renderPopulatedPhone('/delete-account');
    await openAccountDatabase(services, 'other');

    await confirmDeletion();

    expect(services.databaseStorage.listFiles()).toEqual([
      { name: 'account-other.db', directory: 'documents' },
    ]);
  });

  it('also runs on a phone that learns of the deletion from the server', async () => {
    const services = await renderPopulatedPhone('/');
    mockServer.use(http.all(`${API_URL}/*`, () => createErrorResponse(401, 'account_deleted')));

    await setAppState('active');

    expect(await summarizeStorage(services)).toEqual(ERASED_STORAGE);
  });

  it('hides an Undo that would write to the erased database', async () => {
    await renderPopulatedPhone('/');
    await pressControl('+250 ml of water');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    mockServer.use(http.all(`${API_URL}/*`, () => createErrorResponse(401, 'account_deleted')));

    await setAppState('active');

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });

  it('resumes after the app was terminated in the middle of it', async () => {
    const services = await renderPopulatedPhone('/delete-account');
    const neverSettles = new Promise(() => {});
    jest.spyOn(services.fileStorage, 'deleteAccountFiles').mockReturnValueOnce(neverSettles);
    await confirmDeletion();
    expect(await summarizeStorage(services)).toMatchObject({ databaseCount: 0, fileCount: 1 });

    await restartApp(services);

    expect(await summarizeStorage(services)).toEqual(ERASED_STORAGE);
  });

  it('is retried after a failure, even if a second account is deleted first', async () => {
    const services = await renderPopulatedPhone('/delete-account');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(services.fileStorage, 'deleteAccountFiles').mockRejectedValueOnce(new Error('EIO'));
    await confirmDeletion();
    backend.account = buildAccount({ id: OTHER_ACCOUNT_ID });
    await signInByEmail();
    mockServer.use(http.all(`${API_URL}/*`, () => createErrorResponse(401, 'account_deleted')));

    await setAppState('active');

    expect(await summarizeStorage(services)).toEqual(ERASED_STORAGE);
  });
});

describe('a watch message that arrives after the erasure', () => {
  let services;

  beforeEach(async () => {
    services = await renderPopulatedPhone('/delete-account');
    await confirmDeletion();
  });

  it('is deleted at once while the app runs', async () => {
    services.watchBridge.deliverMessage(buildWaterMessage(PROFILE_ID));
    await flushPendingWork();

    expect(await services.watchBridge.readInbox()).toEqual([]);
  });

  it('is deleted at the next start if the app was closed', async () => {
    screen.unmount();
    services.watchBridge.deliverMessage(buildWaterMessage(PROFILE_ID));

    await renderApp(services);

    expect(await services.watchBridge.readInbox()).toEqual([]);
  });

  it('is kept if it belongs to another account', async () => {
    const message = buildWaterMessage(PROFILE_ID, { accountId: OTHER_ACCOUNT_ID });

    services.watchBridge.deliverMessage(message);
    await flushPendingWork();

    expect(await services.watchBridge.readInbox()).toHaveLength(1);
  });
});

describe('without the server', () => {
  it('says in airplane mode that a connection is needed', async () => {
    const services = await renderPopulatedPhone('/delete-account');

    setAirplaneMode(services, true);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Deleting the account needs a connection/);
    expect(screen.getByRole('button', { name: 'Continue to delete' })).toBeDisabled();
  });

  it('erases nothing when the server is unreachable', async () => {
    const services = await renderPopulatedPhone('/delete-account');
    backend.isReachable = false;

    await confirmDeletion();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Deleting the account needs a connection/);
    expect(await summarizeStorage(services)).toEqual(INTACT_STORAGE);
  });

  it('erases nothing when the server fails', async () => {
    const services = await renderPopulatedPhone('/delete-account');
    mockServer.use(
      http.delete(`${API_URL}/account`, () => createErrorResponse(503, 'apple_unavailable')),
    );

    await confirmDeletion();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Apple can’t be reached/);
    expect(await summarizeStorage(services)).toEqual(INTACT_STORAGE);
  });
});

it('tells a Pro account that the store subscription continues', async () => {
  await renderPopulatedPhone('/delete-account', { account: { plan: 'pro' } });

  expect(screen.getByText(/^This doesn’t cancel a store subscription/)).toBeOnTheScreen();
});
