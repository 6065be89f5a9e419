import { screen } from '@testing-library/react-native';
import { openLogMeal, typeMeal } from '@test/app/log-meal';
import { backend } from '@test/app/mock-backend';
import { pressControl } from '@test/app/render-app';

it('Estimate without consent opens the consent sheet, and Decline opens manual entry', async () => {
  await openLogMeal({ account: { aiConsentAt: null } });
  await typeMeal();

  await pressControl('Estimate');
  expect(screen.getByRole('heading', { name: 'Allow AI processing?' })).toBeOnTheScreen();

  await pressControl('Decline');
  expect(screen.getByRole('heading', { name: 'Manual entry' })).toBeOnTheScreen();
  expect(backend.estimateRequests).toEqual([]);
});
