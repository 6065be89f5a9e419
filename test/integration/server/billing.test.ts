import { expect } from 'vitest';

import { setPlan, test } from './fixtures';

const PAST_EXPIRY = '2020-01-01T00:00:00.000Z';
const EARLIER_EXPIRY = '2098-01-01T00:00:00.000Z';
const LATER_EXPIRY = '2099-01-01T00:00:00.000Z';

async function getSubscription(client) {
  const { plan, planExpiresAt } = (await client.get('/account')).body;
  return { plan, planExpiresAt };
}

test('a receipt with a later expiry extends the plan', async ({ client }) => {
  await setPlan(client, 'pro', EARLIER_EXPIRY);

  await setPlan(client, 'pro', LATER_EXPIRY);

  expect(await getSubscription(client)).toEqual({ plan: 'pro', planExpiresAt: LATER_EXPIRY });
});

test.for([
  ['pro', EARLIER_EXPIRY],
  ['pro', PAST_EXPIRY],
  ['free', null],
])(
  'a %s receipt with expiry %s does not shorten the plan',
  async ([plan, expiresAt], { client }) => {
    await setPlan(client, 'pro', LATER_EXPIRY);

    await setPlan(client, plan, expiresAt);

    expect(await getSubscription(client)).toEqual({ plan: 'pro', planExpiresAt: LATER_EXPIRY });
  },
);

test('a receipt does not limit a plan that has no expiry', async ({ client }) => {
  await setPlan(client, 'pro', null);

  await setPlan(client, 'pro', LATER_EXPIRY);

  expect(await getSubscription(client)).toEqual({ plan: 'pro', planExpiresAt: null });
});
