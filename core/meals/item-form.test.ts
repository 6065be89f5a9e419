import { buildFoodItem } from '@test/fixtures/builders';
import { buildItemForm } from '@test/fixtures/meal-form';
import { describe, expect, it } from 'vitest';

import { createBlankItemForm, createManualItemForm, toMealItem } from './item-form';

describe('toMealItem', () => {
  it('fills in the defaults of a calories-only item', () => {
    const item = { ...createBlankItemForm('item'), kcal: '600' };

    expect(toMealItem(item, 'Lunch')).toEqual({
      id: 'item',
      name: 'Lunch',
      grams: 100,
      kcal: 600,
      proteinG: 0,
      carbsG: 0,
      fatG: 0,
    });
  });

  it.each([
    [' 72,5 ', 72.5],
    ['72.5', 72.5],
    ['1 500', 1500],
  ])('reads "%s" kcal as %d', (text, expectedKcal) => {
    expect(toMealItem({ ...buildItemForm(), kcal: text }, 'Lunch').kcal).toBe(expectedKcal);
  });

  it('keeps an untouched value unrounded', () => {
    expect(toMealItem(buildItemForm({ fatG: 10.6125 }), 'Lunch').fatG).toBe(10.6125);
  });
});

describe('createManualItemForm', () => {
  it('reopens a calories-only item with no baseline', () => {
    const item = buildFoodItem({ kcal: 600, proteinG: 0, carbsG: 0, fatG: 0 });

    expect(createManualItemForm(item)).toMatchObject({
      grams: '',
      kcal: 600,
      fatG: '',
      baseline: null,
    });
  });

  it('keeps 100 g as the baseline of an item with macros', () => {
    expect(createManualItemForm(buildFoodItem({ carbsG: 0 })).baseline).toEqual({
      grams: 100,
      kcal: 155,
      proteinG: 13,
      fatG: 11,
    });
  });
});
