import { screen } from '@testing-library/react-native';
import { createSignedInPhone } from '@test/app/phone';
import { pressControl, renderApp, restartApp } from '@test/app/render-app';

it('shows "Not connected" for steps and sleep on Today when health access is denied', async () => {
  const { services } = await createSignedInPhone();
  services.healthReader.setAccess('denied');
  await renderApp(services);
  await pressControl('Connect Apple Health');

  await restartApp(services);

  expect(screen.getByLabelText('Steps, Not connected')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sleep, Not connected')).toBeOnTheScreen();
});
