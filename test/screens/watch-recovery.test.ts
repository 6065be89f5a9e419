import { screen } from '@testing-library/react-native';
import { createSignedInPhone } from '@test/app/phone';
import { flushPendingWork, renderApp, restartApp } from '@test/app/render-app';
import { buildAccount } from '@test/fixtures/builders';

import { watchReceipts } from '@/db/schema';

let services, database, profile;

beforeEach(async () => {
  ({ services, database, profile } = await createSignedInPhone());
  await renderApp(services);
});

function deliverWaterMessage(occurredAtMs) {
  services.watchBridge.deliverMessage({
    id: '0b6f3c52-7d1e-4a89-9c35-2f8e6a41d7b0',
    accountId: buildAccount().id,
    profileId: profile.id,
    occurredAtMs,
    utcOffsetMinutes: 120,
    kind: 'water',
    ml: 250,
  });
}

it('publishes the new day when a message resumes the app before the midnight timer fires', async () => {
  jest.setSystemTime(new Date('2027-01-08T07:00'));

  deliverWaterMessage(Date.now());
  await flushPendingWork();

  expect(services.watchBridge.getContext().snapshot).toMatchObject({
    date: '2027-01-08',
    waterMl: 250,
  });
});

it('counts synced water once when a restored backup has its message but not its receipt', async () => {
  const occurredAtMs = Date.now();
  deliverWaterMessage(occurredAtMs);
  await flushPendingWork();
  database.orm.delete(watchReceipts).run();

  deliverWaterMessage(occurredAtMs);
  await restartApp(services);

  expect(screen.getByText('250 / 2,000 ml')).toBeOnTheScreen();
});
