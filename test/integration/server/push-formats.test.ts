import { buildProfileRecord, pullRecords, pushRecords } from '@test/server/sync-records';
import { describe, expect } from 'vitest';

import { test } from './fixtures';

const profile = buildProfileRecord({ updatedAt: '2026-01-08T10:00:00.000Z' });

test.for([
  ['null', null],
  ['a string', 'meal'],
  ['an array', [profile]],
  ['an object with no id', { ...profile, id: undefined }],
  ['an object with a numeric id', { ...profile, id: 7 }],
])('a record that is %s is rejected alone', async ([, record], { client }) => {
  const response = await client.post('/sync/push', { records: [record, profile] });

  expect(response.body.results).toEqual([
    { id: null, status: 'rejected', code: 'invalid_record' },
    { id: profile.id, status: 'accepted' },
  ]);
});

describe('updatedAt', () => {
  test.for(['2026-01-08T10:00:00Z', '2026-01-08T12:00:00+02:00', '2026-01-08T10:00:00.123456Z'])(
    'is pulled exactly as %s',
    async (updatedAt, { client }) => {
      await pushRecords(client, [{ ...profile, updatedAt }]);

      expect(await pullRecords(client)).toMatchObject([{ updatedAt }]);
    },
  );

  test.for([
    ['2026-01-08T11:00:00+02:00', 'superseded'],
    ['2026-01-08T12:00:00+02:00', 'superseded'],
    ['2026-01-08T06:00:00-05:00', 'accepted'],
  ])('of %s is %s after 10:00 UTC', async ([updatedAt, expectedStatus], { client }) => {
    await pushRecords(client, [profile]);

    expect(await pushRecords(client, [{ ...profile, updatedAt }])).toEqual([expectedStatus]);
  });
});
