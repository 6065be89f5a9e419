import { buildFoodItem, buildMeal } from '@test/fixtures/builders';
import { startTestServer } from '@test/server/start-test-server';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { createMeal, findMeal } from '@/db/meals';

import { syncInOrder } from './sync-phone';
import { createTwoPhones } from './two-phones';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

it('delivers the defaultedFields of an item to another phone', async () => {
  const { first, second, mum } = await createTwoPhones(server);
  const items = [buildFoodItem({ defaultedFields: ['grams'] })];
  const meal = createMeal(first.database, buildMeal(mum.id, { items }));

  await syncInOrder(first, second);

  expect(findMeal(second.database, meal.id).items[0].defaultedFields).toEqual(['grams']);
});
