import { openLogMeal, typeMeal } from '@test/app/log-meal';
import { backend } from '@test/app/mock-backend';
import { pressControl } from '@test/app/render-app';
import { screen } from 'expo-router/testing-library';

import { getAccount } from '@/db/account-cache';

it('a sixth estimate on the free plan opens the Paywall and the usage stays at 5', async () => {
  const { database } = await openLogMeal();
  for (let estimateCount = 0; estimateCount < 5; estimateCount += 1) {
    await typeMeal();
    await pressControl('Estimate');
    await pressControl('Save');
    await pressControl('Log meal');
  }
  await typeMeal();

  await pressControl('Estimate');

  expect(screen).toHavePathnameWithParams('/paywall?reason=aiQuota');
  expect(backend.account.aiUsage.used).toBe(5);
  expect(getAccount(database).aiUsage.used).toBe(5);
});
