import { screen } from '@testing-library/react-native';
import { createSignedInPhone } from '@test/app/phone';
import { flushPendingWork, renderApp, restartApp } from '@test/app/render-app';
import { buildProfile } from '@test/fixtures/builders';
import { buildVoiceMessage, buildWaterMessage } from '@test/fixtures/watch-messages';

import { discardDraft, listDrafts } from '@/db/meals';
import { createProfile, deleteProfile } from '@/db/profiles';

const OTHER_ACCOUNT_ID = '7d2e4a90-1b3c-4d5e-8f60-9a1b2c3d4e5f';

let services, database, profile;

beforeEach(async () => {
  ({ services, database, profile } = await createSignedInPhone());
});

async function deliverMessages(...messages) {
  messages.forEach((message) => services.watchBridge.deliverMessage(message));
  await flushPendingWork();
}

it('stores a voice log under the profile and time at which it was spoken', async () => {
  const dad = createProfile(database, buildProfile({ name: 'Dad' }));
  const occurredAtMs = Date.parse('2027-01-06T19:30:00-05:00');
  await renderApp(services);

  await deliverMessages(buildVoiceMessage(dad.id, { occurredAtMs, utcOffsetMinutes: -300 }));

  expect(listDrafts(database)).toMatchObject([
    {
      profileId: dad.id,
      source: 'watchVoice',
      type: 'dinner',
      eatenAt: '2027-01-07T00:30:00.000Z',
      localDate: '2027-01-06',
    },
  ]);
});

it('stores a message that arrived while the app was not running', async () => {
  services.watchBridge.deliverMessage(buildWaterMessage(profile.id));

  await renderApp(services);

  expect(screen.getByText('250 / 2,000 ml')).toBeOnTheScreen();
});

it('stores messages once when they are repeated out of order', async () => {
  const first = buildWaterMessage(profile.id);
  const second = buildWaterMessage(profile.id, { occurredAtMs: first.occurredAtMs + 1000 });
  await renderApp(services);

  await deliverMessages(second, first);
  await deliverMessages(first, second);

  expect(screen.getByText('500 / 2,000 ml')).toBeOnTheScreen();
});

it('stores a message once when the app is terminated before it deletes the inbox entry', async () => {
  await renderApp(services);
  jest.spyOn(services.watchBridge, 'deleteInboxEntry').mockReturnValueOnce(new Promise(() => {}));
  await deliverMessages(buildVoiceMessage(profile.id));

  await restartApp(services);

  expect(listDrafts(database)).toHaveLength(1);
  expect(await services.watchBridge.readInbox()).toEqual([]);
});

it('acknowledges water in the same context that counts it', async () => {
  const message = buildWaterMessage(profile.id);
  await renderApp(services);

  await deliverMessages(message);

  expect(services.watchBridge.getContext()).toMatchObject({
    snapshot: { waterMl: 250 },
    acknowledgedIds: [message.id],
  });
});

it('does not restore a discarded draft', async () => {
  const message = buildVoiceMessage(profile.id);
  await renderApp(services);
  await deliverMessages(message);
  discardDraft(database, listDrafts(database)[0].id);

  await deliverMessages(message);

  expect(listDrafts(database)).toEqual([]);
});

it('stores the message after a malformed one', async () => {
  await renderApp(services);

  services.watchBridge.deliverEntry({ name: 'malformed', json: '{"kind":' });
  await deliverMessages(buildWaterMessage(profile.id));

  expect(screen.getByText('250 / 2,000 ml')).toBeOnTheScreen();
});

it('discards a message for a deleted profile and stores the next one', async () => {
  const dad = createProfile(database, buildProfile({ name: 'Dad' }));
  deleteProfile(database, dad.id);
  await renderApp(services);

  await deliverMessages(buildVoiceMessage(dad.id), buildVoiceMessage(profile.id));

  expect(listDrafts(database)).toMatchObject([{ profileId: profile.id }]);
});

it('leaves a message for another account in the inbox and stores the next one', async () => {
  const foreignMessage = buildWaterMessage(profile.id, { accountId: OTHER_ACCOUNT_ID });
  await renderApp(services);

  await deliverMessages(foreignMessage, buildWaterMessage(profile.id));

  expect(screen.getByText('250 / 2,000 ml')).toBeOnTheScreen();
  expect(await services.watchBridge.readInbox()).toMatchObject([{ name: foreignMessage.id }]);
});
