import { foodItemSchema } from '@miska/core/meals/food-item';
import { expect, test } from 'vitest';

import { fakeLlm } from './llm.fake';

test.for([
  ['en', 'two boiled eggs and toast', ['Eggs (fake AI)', 'Toast (fake AI)']],
  ['uk', 'борщ зі сметаною', ['Борщ (імітація ШІ)', 'Сметана (імітація ШІ)']],
  ['en', 'quinoa', ['quinoa (fake AI)']],
  ['en', '???', []],
])('in %s, "%s" gives the items %j', async ([language, text, expectedNames]) => {
  const items = await fakeLlm.estimateMeal({ language, text });

  expect(items.map(({ name }) => name)).toEqual(expectedNames);
});

test('a count multiplies the serving', async () => {
  const items = await fakeLlm.estimateMeal({ language: 'en', text: 'two eggs' });

  expect(items).toMatchObject([{ grams: 100, kcal: 155 }]);
});

test('a long unknown food gives a valid item', async () => {
  const [item] = await fakeLlm.estimateMeal({ language: 'uk', text: 'x'.repeat(500) });

  expect(foodItemSchema.safeParse(item).success).toBe(true);
});
