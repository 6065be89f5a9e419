import { screen } from '@testing-library/react-native';
import { signInByEmail } from '@test/app/first-run';
import { API_URL, backend, createErrorResponse, mockServer } from '@test/app/mock-backend';
import { createSignedInPhone } from '@test/app/phone';
import {
  advanceTime,
  flushPendingWork,
  pressControl,
  renderApp,
  restartApp,
  setAppState,
} from '@test/app/render-app';
import { addSecondProfile } from '@test/app/second-profile';
import { buildAccount, TODAY, YESTERDAY } from '@test/fixtures/builders';
import { http } from 'msw';

import { healthDays } from '@/db/health-cache/schema';
import { openHealthCache } from '@/use-cases/account-storage';

const HEALTH_DAY = { date: TODAY, steps: 8200, activeKcal: 400, sleepMinutes: 450 };

let phone;
let healthReader;

beforeEach(async () => {
  phone = await createSignedInPhone();
  healthReader = phone.services.healthReader;
  healthReader.setDays([HEALTH_DAY]);
});

async function renderAndConnect(initialUrl) {
  await renderApp(phone.services, initialUrl);
  await pressControl('Connect Apple Health');
}

async function listCachedProfileIds() {
  const healthCache = await openHealthCache(phone.services, backend.account.id);
  const rows = healthCache.orm.select().from(healthDays).all();
  return [...new Set(rows.map(({ profileId }) => profileId))];
}

/** Returns the function that completes the read. */
async function startPendingRead() {
  let resolveRead;
  const promise = new Promise((resolve) => {
    resolveRead = resolve;
  });
  jest.spyOn(healthReader, 'readDays').mockReturnValueOnce(promise);
  await setAppState('active');
  return async () => {
    resolveRead({ status: 'connected', days: [HEALTH_DAY] });
    await flushPendingWork();
  };
}

async function failNextRequest(code) {
  mockServer.use(http.all(`${API_URL}/*`, () => createErrorResponse(401, code), { once: true }));
  await setAppState('active');
}

it('reads nothing before the user connects', async () => {
  const readDays = jest.spyOn(healthReader, 'readDays');

  await renderApp(phone.services);

  expect(readDays).not.toHaveBeenCalled();
});

describe('after connecting from Today', () => {
  beforeEach(() => renderAndConnect('/'));

  it('shows steps against their goal, active energy and sleep', () => {
    expect(screen.getByText('8,200 / 8,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Active energy, 400 kcal')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sleep, 7 h 30 min')).toBeOnTheScreen();
  });

  it('does not add up two reads of the same day', async () => {
    await setAppState('active');

    expect(screen.getByLabelText('Active energy, 400 kcal')).toBeOnTheScreen();
  });

  it('refreshes on foreground', async () => {
    healthReader.setDays([{ ...HEALTH_DAY, steps: 9100 }]);

    await setAppState('active');

    expect(screen.getByText('9,100 / 8,000')).toBeOnTheScreen();
  });

  it('refreshes at midnight while the app stays open', async () => {
    jest.setSystemTime(new Date('2027-01-07T23:59'));
    await setAppState('active');
    healthReader.setDays([{ ...HEALTH_DAY, date: '2027-01-08', steps: 12 }]);

    await advanceTime(60_000);
    await flushPendingWork();

    expect(screen.getByText('12 / 8,000')).toBeOnTheScreen();
  });

  it('refreshes at start', async () => {
    healthReader.setDays([{ ...HEALTH_DAY, steps: 9100 }]);

    await restartApp(phone.services);

    expect(screen.getByText('9,100 / 8,000')).toBeOnTheScreen();
  });

  it('shows the selected day', async () => {
    healthReader.setDays([{ ...HEALTH_DAY, date: YESTERDAY, sleepMinutes: 365 }]);
    await setAppState('active');

    await pressControl(/^Wednesday/, 'radio');

    expect(screen.getByLabelText('Sleep, 6 h 5 min')).toBeOnTheScreen();
  });

  it('shows "No data" for a day with no sample', async () => {
    await pressControl(/^Wednesday/, 'radio');

    expect(screen.getByLabelText('Sleep, No data')).toBeOnTheScreen();
  });

  it('keeps the cache while the phone is locked', async () => {
    healthReader.setAccess('locked');

    await restartApp(phone.services);

    expect(screen.getByText('8,200 / 8,000')).toBeOnTheScreen();
  });

  it('erases the cache when access is revoked', async () => {
    healthReader.setAccess('denied');

    await setAppState('active');

    expect(await listCachedProfileIds()).toEqual([]);
  });

  it('shows "Not connected" if the last 30 days have no sample', async () => {
    healthReader.setDays([{ ...HEALTH_DAY, date: '2026-12-08' }]);

    await setAppState('active');

    expect(screen.getByLabelText('Steps, Not connected')).toBeOnTheScreen();
  });

  it('deletes the cache file with the account', async () => {
    await failNextRequest('account_deleted');

    expect(phone.services.databaseStorage.listFiles()).toEqual([]);
  });
});

describe('after access is denied', () => {
  beforeEach(async () => {
    healthReader.setAccess('denied');
    await renderAndConnect('/');
    await pressControl('How to connect');
  });

  it('explains how to grant access', () => {
    expect(
      screen.getByRole('alert', { name: /Privacy & Security, then Health/ }),
    ).toBeOnTheScreen();
  });

  it('connects when the user returns with access granted', async () => {
    healthReader.setAccess('granted');

    await setAppState('active');

    expect(screen.getByText('Connected for Mum')).toBeOnTheScreen();
  });
});

describe('with a second profile', () => {
  let secondProfile;

  beforeEach(async () => {
    secondProfile = addSecondProfile(phone.database);
    await renderAndConnect('/health');
  });

  async function disconnectHealthStore() {
    await pressControl('Disconnect Apple Health');
    await pressControl('Disconnect');
  }

  it('shows no health data in the profile that is not bound', async () => {
    await pressControl('Back');

    await pressControl('Dad', 'radio');

    expect(screen.queryByText('Steps')).not.toBeOnTheScreen();
  });

  it('erases the cache on disconnecting', async () => {
    await disconnectHealthStore();

    expect(await listCachedProfileIds()).toEqual([]);
  });

  it('discards a read that completes after disconnecting', async () => {
    const completeRead = await startPendingRead();
    await disconnectHealthStore();

    await completeRead();

    expect(await listCachedProfileIds()).toEqual([]);
  });

  it('caches only the new profile after rebinding', async () => {
    await pressControl('Dad', 'radio');

    expect(await listCachedProfileIds()).toEqual([secondProfile.id]);
  });

  it('discards a read that completes after rebinding', async () => {
    const completeRead = await startPendingRead();
    await pressControl('Dad', 'radio');

    await completeRead();

    expect(await listCachedProfileIds()).toEqual([secondProfile.id]);
  });

  it('erases the cache when a sync deletes the bound profile', async () => {
    const { id } = phone.profile;
    const updatedAt = new Date().toISOString();
    backend.records.push({ type: 'profile', id, profileId: id, data: null, updatedAt });

    await setAppState('active');

    expect(await listCachedProfileIds()).toEqual([]);
  });
});

describe('after another account signs in', () => {
  async function switchAccount(account) {
    await failNextRequest('unauthorized');
    backend.account = account;
    await signInByEmail();
    await flushPendingWork();
  }

  beforeEach(async () => {
    await renderAndConnect('/');
    await switchAccount(buildAccount({ id: '5d2e8f40-1c7b-4a93-b6e1-9f0a3c5d7e03' }));
  });

  it('is not connected for that account', () => {
    expect(screen.getByRole('button', { name: 'Connect Apple Health' })).toBeOnTheScreen();
  });

  it('is still connected for the first account', async () => {
    await switchAccount(buildAccount());

    expect(screen.getByText('8,200 / 8,000')).toBeOnTheScreen();
  });
});

describe('the row in Settings', () => {
  it('opens the health screen', async () => {
    await renderApp(phone.services, '/settings');

    await pressControl('Apple Health, Not connected');

    expect(screen.getByRole('button', { name: 'Connect Apple Health' })).toBeOnTheScreen();
  });

  it('names the connected profile', async () => {
    await renderAndConnect('/');

    await pressControl('Settings');

    expect(
      screen.getByRole('button', { name: 'Apple Health, Connected for Mum' }),
    ).toBeOnTheScreen();
  });
});
