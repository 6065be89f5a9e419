import { screen } from '@testing-library/react-native';
import { createSignedInPhone } from '@test/app/phone';
import { fillField, pressControl, renderApp } from '@test/app/render-app';

it('scales an estimated item with its grams and saves the meal to Today', async () => {
  const { services } = await createSignedInPhone();
  await renderApp(services);
  await pressControl('Log meal');
  await fillField('What did you eat?', 'two boiled eggs and toast');
  await pressControl('Estimate');

  await pressControl(/^Boiled eggs, 100 g/);
  await fillField('Amount', '150');

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('232.5');
  expect(screen.getByLabelText(/^Total 313 kcal/)).toBeOnTheScreen();

  await pressControl('Save');

  expect(screen.getByRole('button', { name: /^Boiled eggs, Toast, 13:00/ })).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Eaten 313 kcal/)).toBeOnTheScreen();
});
