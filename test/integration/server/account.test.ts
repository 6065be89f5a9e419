import {
  buildMealRecord,
  buildProfileRecord,
  pullRecords,
  pushRecords,
} from '@test/server/sync-records';
import { describe, expect } from 'vitest';

import { dumpDatabase, ESTIMATE_REQUEST, setPlan, test } from './fixtures';

const YEAR_RANGE_MESSAGE = 'body/aiConsentAt: Expected a year from 1970 to 9999 in UTC';

describe('updating the account', () => {
  test('stores every preference', async ({ client }) => {
    const update = {
      language: 'uk',
      units: 'us',
      timeZone: 'America/New_York',
      aiConsentAt: '2026-01-08T10:00:00.000Z',
      disclaimerAcceptedAt: '2026-01-08T09:00:00.000Z',
      activeProfileId: '0b0e7b0c-5d0e-4f5b-9a51-3f1c2d4e5f60',
    };

    await client.put('/account', update);

    expect((await client.get('/account')).body).toMatchObject(update);
  });

  test.for([
    '2026-01-08T10:00:00Z',
    '2026-01-08T12:00:00+02:00',
    '2026-01-08T10:00:00.000000+00:00',
  ])('accepts the instant %s', async (aiConsentAt, { client }) => {
    const response = await client.put('/account', { aiConsentAt });

    expect(response.body.aiConsentAt).toBe('2026-01-08T10:00:00.000Z');
  });

  test('with no fields changes nothing', async ({ client }) => {
    const { body: account } = await client.get('/account');

    expect((await client.put('/account', {})).body).toEqual(account);
  });

  test('cannot set the plan', async ({ client }) => {
    expect((await client.put('/account', { plan: 'pro' })).body.plan).toBe('free');
  });

  test.for([
    [{ timeZone: 'Mars/Olympus' }, 'body/timeZone: Expected an IANA time zone name'],
    [{ aiConsentAt: '2026-01-08T10:00:00' }, 'body/aiConsentAt: Invalid ISO datetime'],
    [{ aiConsentAt: '0000-01-01T00:00:00Z' }, YEAR_RANGE_MESSAGE],
    [{ aiConsentAt: '9999-12-31T23:00:00-05:00' }, YEAR_RANGE_MESSAGE],
  ])('rejects %j and names the field', async ([update, message], { client }) => {
    const response = await client.put('/account', update);

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request', message } });
  });
});

describe('the plan', () => {
  test('follows a verified receipt', async ({ client }) => {
    await setPlan(client, 'pro', '2099-01-01T00:00:00.000Z');

    expect((await client.get('/account')).body).toMatchObject({
      plan: 'pro',
      planExpiresAt: '2099-01-01T00:00:00.000Z',
      aiUsage: { limit: 100 },
    });
  });

  test('is free after it expires', async ({ client }) => {
    await setPlan(client, 'pro', '2020-01-01T00:00:00.000Z');

    const { body: account } = await client.get('/account');

    expect(account).toMatchObject({ plan: 'free', aiUsage: { limit: 5 } });
  });

  test('is unchanged by an invalid receipt', async ({ client }) => {
    await setPlan(client, 'pro');

    const response = await client.post('/account/plan', { receipt: 'invalid' });

    expect(response.body.code).toBe('invalid_receipt');
    expect((await client.get('/account')).body.plan).toBe('pro');
  });
});

describe('deleting the account', () => {
  test('leaves nothing of it in the database', async ({ server, client }) => {
    const profile = buildProfileRecord({ name: 'Private name' });
    await pushRecords(client, [profile, buildMealRecord(profile.id)]);
    await client.post('/ai/estimate', ESTIMATE_REQUEST);

    await client.delete('/account');

    const dump = await dumpDatabase(server);
    for (const value of [client.account.id, client.email, profile.id, 'Private name']) {
      expect(dump).not.toContain(value);
    }
  });

  test('gives another phone account_deleted', async ({ server, client }) => {
    const otherPhone = await server.signIn(client.email);

    await client.delete('/account');

    const response = await otherPhone.get('/sync/pull');
    expect(response).toMatchObject({ status: 401, body: { code: 'account_deleted' } });
  });

  test("keeps another account's records", async ({ server, client }) => {
    const otherAccount = await server.signIn();
    const profile = buildProfileRecord();
    await pushRecords(client, [profile]);
    await pushRecords(otherAccount, [profile]);

    await client.delete('/account');

    expect(await pullRecords(otherAccount)).toEqual([profile]);
  });

  test('lets the address start an empty account', async ({ server, client }) => {
    await pushRecords(client, [buildProfileRecord()]);
    await client.delete('/account');

    const newClient = await server.signIn(client.email);

    expect(await pullRecords(newClient)).toEqual([]);
  });
});
