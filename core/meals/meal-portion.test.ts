import { buildMealForm } from '@test/fixtures/meal-form';
import { describe, expect, it } from 'vitest';

import { createBlankItemForm } from './item-form';
import { setItemGrams } from './item-scaling';
import { setItems } from './meal-form';
import { setMealPortion, setTotalGrams, sumGrams } from './meal-portion';

describe('setMealPortion', () => {
  it('replaces the previous portion', () => {
    const form = [0.75, 0.5].reduce(setMealPortion, buildMealForm());

    expect(form.items).toMatchObject([
      { grams: 50, kcal: 77.5 },
      { grams: 15, kcal: 40 },
    ]);
  });

  it('scales an item that was edited at another portion', () => {
    const halvedForm = setMealPortion(buildMealForm(), 0.5);
    const [eggs, toast] = halvedForm.items;
    const editedForm = setItems(halvedForm, [setItemGrams(eggs, '75'), toast]);

    expect(setMealPortion(editedForm, 1).items).toMatchObject([{ grams: 150 }, { grams: 30 }]);
  });
});

describe('setTotalGrams', () => {
  it('scales from the same weights on each keystroke', () => {
    const form = ['2', '26', '260'].reduce(setTotalGrams, buildMealForm());

    expect(form.items).toMatchObject([
      { grams: 200, kcal: 310 },
      { grams: 60, kcal: 160 },
    ]);
  });

  it('restores the items when the text is cleared', () => {
    const form = ['13', '1', ''].reduce(setTotalGrams, buildMealForm());

    expect(form.items).toMatchObject([{ kcal: 155 }, { kcal: 80 }]);
  });
});

describe('sumGrams', () => {
  it('is null when an item has no weight', () => {
    const items = [...buildMealForm().items, { ...createBlankItemForm('item'), kcal: '50' }];

    expect(sumGrams(items)).toBeNull();
  });
});
