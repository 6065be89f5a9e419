import { buildItemForm } from '@test/fixtures/meal-form';
import { describe, expect, it } from 'vitest';

import { findAmountError, isItemNameTooLong } from './item-validation';

describe('findAmountError', () => {
  it.each([
    ['kcal', '', 'required'],
    ['kcal', '1,500', 'ambiguous'],
    ['kcal', 5000, undefined],
    ['kcal', 7750, 'outOfRange'],
    ['grams', '', undefined],
    ['grams', '0', 'outOfRange'],
    ['grams', 0.5, 'outOfRange'],
    ['fatG', 'ten', 'notANumber'],
    ['fatG', '-1', 'outOfRange'],
  ])('maps %s of %j to %s', (field, value, expectedCode) => {
    expect(findAmountError({ ...buildItemForm(), [field]: value }, field)).toBe(expectedCode);
  });
});

describe('isItemNameTooLong', () => {
  it.each([
    [60, false],
    [61, true],
  ])('counts %d emoji as characters', (emojiCount, expectedResult) => {
    expect(isItemNameTooLong(buildItemForm({ name: '🥚'.repeat(emojiCount) }))).toBe(
      expectedResult,
    );
  });
});
