import { signInByEmail } from '@test/app/first-run';
import { backend } from '@test/app/mock-backend';
import { createSignedInPhone } from '@test/app/phone';
import { renderApp } from '@test/app/render-app';
import { buildWaterMessage } from '@test/fixtures/watch-messages';
import { screen } from '@testing-library/react-native';

import { createAppRuntime } from './app-runtime';

it('keeps the watch messages of a deleted account that a server backup has restored', async () => {
  const { services, profile } = await createSignedInPhone();
  const { authStore } = createAppRuntime(services);
  authStore.setState({ accountId: null, erasedAccountIds: [backend.account.id] });
  await renderApp(services);
  await signInByEmail();
  screen.unmount();
  services.watchBridge.deliverMessage(buildWaterMessage(profile.id));

  await renderApp(services);

  expect(services.watchBridge.getWidgetSnapshot().waterMl).toBe(250);
});
