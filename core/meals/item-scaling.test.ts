import { buildItemForm } from '@test/fixtures/meal-form';
import { describe, expect, it } from 'vitest';

import { createBlankItemForm, toMealItem } from './item-form';
import {
  commitItemGrams,
  scaleItemForm,
  selectItemGrams,
  setItemGrams,
  setItemNutrient,
} from './item-scaling';

const CALORIES_ONLY_ITEM = setItemNutrient(createBlankItemForm('item'), 'kcal', '600');

function typeGrams(item, texts) {
  return texts.reduce(setItemGrams, item);
}

describe('setItemGrams', () => {
  it('scales kcal and macros without rounding', () => {
    expect(setItemGrams(buildItemForm(), '125')).toMatchObject({
      kcal: 193.75,
      proteinG: 16.25,
      carbsG: 1.25,
      fatG: 13.75,
    });
  });

  it('does not drift through other weights', () => {
    expect(typeGrams(buildItemForm(), ['1', '7', '333', '100']).kcal).toBe(155);
  });

  it('returns to the baseline when the weight is cleared', () => {
    const item = typeGrams(buildItemForm({ grams: 120 }), ['12', '1', '']);

    expect(toMealItem(item, 'Lunch')).toMatchObject({ grams: 120, kcal: 155 });
  });

  it('does not scale kcal that were typed with no weight', () => {
    expect(typeGrams(CALORIES_ONLY_ITEM, ['3', '35', '350']).kcal).toBe('600');
  });

  it('leaves invalid text as typed', () => {
    const item = setItemNutrient(buildItemForm(), 'fatG', '1o');

    expect(setItemGrams(item, '200').fatG).toBe('1o');
  });
});

describe('setItemNutrient', () => {
  it('makes the values at the current weight the baseline', () => {
    const item = setItemNutrient(setItemGrams(buildItemForm(), '200'), 'kcal', '400');

    expect(setItemGrams(item, '100')).toMatchObject({ kcal: 200, proteinG: 13 });
  });
});

describe('commitItemGrams', () => {
  it('makes the first typed weight the baseline', () => {
    const item = commitItemGrams(setItemGrams(CALORIES_ONLY_ITEM, '350'));

    expect(setItemGrams(item, '175').kcal).toBe(300);
  });

  it('keeps an existing baseline', () => {
    expect(commitItemGrams(setItemGrams(buildItemForm(), '1')).baseline.grams).toBe(100);
  });
});

describe('selectItemGrams', () => {
  it('scales from a typed weight whose field still has the focus', () => {
    expect(selectItemGrams(setItemGrams(CALORIES_ONLY_ITEM, '300'), 310).kcal).toBeCloseTo(620);
  });

  it('does not scale while the stepper leaves the default weight', () => {
    expect([110, 120].reduce(selectItemGrams, CALORIES_ONLY_ITEM).kcal).toBe('600');
  });
});

describe('scaleItemForm', () => {
  it('scales the kcal of an item with no weight', () => {
    expect(scaleItemForm(CALORIES_ONLY_ITEM, 0.5)).toMatchObject({ grams: '', kcal: 300 });
  });
});
