import { buildItemForm } from '@test/fixtures/meal-form';
import { describe, expect, it } from 'vitest';

import { createBlankItemForm, createItemForm, toMealItem } from './item-form';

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
      defaultedFields: ['name', 'grams', 'proteinG', 'carbsG', 'fatG'],
    });
  });

  it('omits defaultedFields from a complete item', () => {
    expect(toMealItem(buildItemForm(), 'Lunch')).not.toHaveProperty('defaultedFields');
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

describe('createItemForm', () => {
  function saveAndReopen(typedValues) {
    return createItemForm(toMealItem({ ...createBlankItemForm('item'), ...typedValues }, 'Lunch'));
  }

  it('makes a typed 100 g with no macros the baseline', () => {
    expect(saveAndReopen({ grams: '100', kcal: '50' }).baseline).toEqual({ grams: 100, kcal: 50 });
  });

  it('makes no baseline of a defaulted 100 g with typed macros', () => {
    expect(saveAndReopen({ kcal: '600', proteinG: '30' }).baseline).toBeNull();
  });

  it('distinguishes a typed 0 from a defaulted one', () => {
    expect(saveAndReopen({ kcal: '50', fatG: '0' })).toMatchObject({ carbsG: '', fatG: 0 });
  });
});
