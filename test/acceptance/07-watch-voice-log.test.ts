import { screen } from '@testing-library/react-native';
import { createSignedInPhone } from '@test/app/phone';
import { flushPendingWork, pressControl, renderApp } from '@test/app/render-app';
import { buildVoiceMessage } from '@test/fixtures/watch-messages';

beforeEach(async () => {
  const { services, profile } = await createSignedInPhone();
  await renderApp(services);
  services.watchBridge.deliverMessage(buildVoiceMessage(profile.id));
  await flushPendingWork();
});

it('a voice log from the watch shows a review badge and changes no total', () => {
  expect(screen.getByLabelText('Today, 1 meal to review')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Eaten 0 kcal/)).toBeOnTheScreen();
});

it('the voice log counts once it is estimated and saved', async () => {
  await pressControl(/^eggs and toast/);
  await pressControl('Estimate');
  await pressControl('Save');

  expect(screen.getByLabelText(/^Eaten 235 kcal/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/to review/)).not.toBeOnTheScreen();
});
