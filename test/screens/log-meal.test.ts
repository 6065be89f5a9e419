import { screen } from '@testing-library/react-native';
import { createSignedInPhone } from '@test/app/phone';
import { fillField, pressControl, renderApp } from '@test/app/render-app';

it('logs a typed meal to Today', async () => {
  const { services } = await createSignedInPhone();
  await renderApp(services);

  await pressControl('Log meal');
  await fillField('What did you eat?', 'two boiled eggs and toast');
  await pressControl('Estimate');
  await pressControl('Save');

  expect(screen.getByText('Boiled eggs, Toast')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Eaten 235 kcal/)).toBeOnTheScreen();
});
