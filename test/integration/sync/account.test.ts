import { startTestServer } from '@test/server/start-test-server';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';

import {
  getAccount,
  getPendingAccountUpdate,
  storeAccount,
  storeAiUsage,
  updateAccount,
} from '@/db/account-cache';
import { syncAccount } from '@/sync/sync-account';

import { setPlan } from './server-operations';
import { createSyncPhone, dropResponse, interceptFirstResponse } from './sync-phone';

const CONSENT_AT = '2027-01-07T11:00:00.000Z';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

let phone;
beforeEach(async () => {
  phone = await createSyncPhone(server.url, await server.signIn());
});

async function giveConsent() {
  updateAccount(phone.database, { aiConsentAt: CONSENT_AT });
  await syncAccount(phone);
}

async function estimateMeal() {
  const { aiUsage } = await phone.api.estimateMeal({ language: 'en', text: 'two eggs' });
  return aiUsage;
}

it('ends with consent off after off, on and off during one request', async () => {
  await giveConsent();
  updateAccount(phone.database, { aiConsentAt: null });
  let overlappingSync;
  function toggleConsent() {
    updateAccount(phone.database, { aiConsentAt: CONSENT_AT });
    overlappingSync = syncAccount(phone);
    updateAccount(phone.database, { aiConsentAt: null });
  }

  await syncAccount(interceptFirstResponse(phone, 'updateAccount', toggleConsent));
  await overlappingSync;

  expect(getAccount(phone.database).aiConsentAt).toBeNull();
  expect(await phone.api.getAccount()).toMatchObject({ aiConsentAt: null });
});

it('keeps an update pending when its response is lost', async () => {
  updateAccount(phone.database, { units: 'us' });

  await expect(
    syncAccount(interceptFirstResponse(phone, 'updateAccount', dropResponse)),
  ).rejects.toThrow('lost');

  expect(getPendingAccountUpdate(phone.database)).toEqual({ units: 'us' });
});

it('drops a rejected field and still withdraws consent', async () => {
  await giveConsent();
  updateAccount(phone.database, { timeZone: 'Mars/Olympus', aiConsentAt: null });

  await syncAccount(phone);

  expect(getPendingAccountUpdate(phone.database)).toEqual({});
  expect(await phone.api.getAccount()).toMatchObject({
    timeZone: 'Europe/Kyiv',
    aiConsentAt: null,
  });
});

it('keeps the usage of an AI action that ends during a slow refresh', async () => {
  await giveConsent();
  const runEstimate = async () => storeAiUsage(phone.database, await estimateMeal());

  await syncAccount(interceptFirstResponse(phone, 'getAccount', runEstimate));

  expect(getAccount(phone.database).aiUsage.used).toBe(1);
});

it('keeps a plan that is bought during a slow refresh', async () => {
  async function buyPlan() {
    await setPlan(server, getAccount(phone.database).id, 'pro');
    storeAccount(phone.database, await phone.api.getAccount());
  }

  await syncAccount(interceptFirstResponse(phone, 'getAccount', buyPlan));

  expect(getAccount(phone.database).plan).toBe('pro');
});

it('keeps the higher usage when two AI responses arrive out of order', async () => {
  await giveConsent();
  const earlierUsage = await estimateMeal();
  storeAiUsage(phone.database, await estimateMeal());

  storeAiUsage(phone.database, earlierUsage);

  expect(getAccount(phone.database).aiUsage.used).toBe(2);
});
