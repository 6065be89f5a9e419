import { describe, expect, it } from 'vitest';

import { getEffectivePlan } from './plan';

describe('getEffectivePlan', () => {
  it.each([
    ['2027-01-07T12:00:01Z', 'pro'],
    ['2027-01-07T12:00:00Z', 'free'],
    [null, 'pro'],
  ])('treats pro with planExpiresAt %s as %s', (planExpiresAt, expectedPlan) => {
    const now = new Date('2027-01-07T12:00:00Z');

    expect(getEffectivePlan({ plan: 'pro', planExpiresAt }, now)).toBe(expectedPlan);
  });
});
