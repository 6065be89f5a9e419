import { buildItemForm, buildMealForm } from '@test/fixtures/meal-form';
import { expect, it } from 'vitest';

import { createBlankItemForm } from './item-form';
import { findMealFormError } from './meal-validation';

it('ignores a blank item beside a valid one', () => {
  const form = buildMealForm({ items: [buildItemForm(), createBlankItemForm('blank')] });

  expect(findMealFormError(form)).toBeUndefined();
});

it('rejects a meal of blank items', () => {
  const form = buildMealForm({ items: [createBlankItemForm('blank')] });

  expect(findMealFormError(form)).toEqual({ code: 'noItems' });
});

it('rejects 51 items', () => {
  const form = buildMealForm({ items: Array(51).fill(buildItemForm()) });

  expect(findMealFormError(form)).toEqual({ code: 'tooManyItems' });
});

it('points to an invalid total weight', () => {
  const form = buildMealForm({ totalGramsText: '0' });

  expect(findMealFormError(form)).toEqual({ code: 'invalidField', path: { field: 'totalGrams' } });
});
