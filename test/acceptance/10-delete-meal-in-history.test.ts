import { screen } from '@testing-library/react-native';
import { deleteRow } from '@test/app/delete-row';
import { createSignedInPhone } from '@test/app/phone';
import { pressControl, renderApp } from '@test/app/render-app';
import { buildFoodItem, buildMeal } from '@test/fixtures/builders';

import { createMeal } from '@/db/meals';

it('deleting a meal in History lowers Today and the widget snapshot by its kcal', async () => {
  const { services, database, profile } = await createSignedInPhone();
  const soup = buildFoodItem({ name: 'Soup', kcal: 300 });
  createMeal(database, buildMeal(profile.id));
  createMeal(database, buildMeal(profile.id, { items: [soup] }));
  await renderApp(services);
  expect(screen.getByLabelText(/^Eaten 455 kcal/)).toBeOnTheScreen();
  expect(services.watchBridge.getWidgetSnapshot().kcalEaten).toBe(455);

  await pressControl('History');
  await deleteRow(/^Soup/);
  await pressControl('Today');

  expect(screen.getByLabelText(/^Eaten 155 kcal/)).toBeOnTheScreen();
  expect(services.watchBridge.getWidgetSnapshot().kcalEaten).toBe(155);
});
