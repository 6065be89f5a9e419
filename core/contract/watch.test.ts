import { describe, expect, it } from 'vitest';

import { watchMessageSchema } from './watch';

const envelope = {
  id: '0b6f3c52-7d1e-4a89-9c35-2f8e6a41d7b0',
  accountId: '5d2a9e17-3b64-4c08-8f71-a90c4e2b6d35',
  profileId: 'c81e4f90-62ab-47d3-b5e8-1d7f30a9c246',
  occurredAtMs: 1_799_400_600_000,
  utcOffsetMinutes: 120,
};

describe('watchMessageSchema', () => {
  it('accepts a water message', () => {
    const message = { ...envelope, kind: 'water', ml: 237 };

    expect(watchMessageSchema.parse(message)).toEqual(message);
  });

  it('truncates a transcript to 500 code points', () => {
    const message = { ...envelope, kind: 'voice', transcript: '🍎'.repeat(501) };

    expect(watchMessageSchema.parse(message)).toMatchObject({ transcript: '🍎'.repeat(500) });
  });

  it.each([
    ['a blank transcript', { kind: 'voice', transcript: ' \n' }],
    ['water without ml', { kind: 'water' }],
    ['an unknown kind', { kind: 'photo' }],
    ['a time that Date cannot represent', { kind: 'water', ml: 250, occurredAtMs: 1e18 }],
  ])('rejects %s', (_description, fields) => {
    expect(watchMessageSchema.safeParse({ ...envelope, ...fields }).success).toBe(false);
  });
});
