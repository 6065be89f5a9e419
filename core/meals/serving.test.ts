import { buildFoodItem } from '@test/fixtures/builders';
import { describe, expect, it } from 'vitest';

import { restrictServings, scaleMealItem, toggleServing } from './serving';

const MUM = { profileId: 'mum', portion: 1 };
const CHILD = { profileId: 'child', portion: 0.5 };

describe('scaleMealItem', () => {
  it('does not scale a defaulted weight', () => {
    const item = buildFoodItem({ grams: 100, kcal: 600, defaultedFields: ['grams'] });

    expect(scaleMealItem(item, 0.5)).toMatchObject({
      grams: 100,
      kcal: 300,
      defaultedFields: ['grams'],
    });
  });
});

describe('toggleServing', () => {
  it('keeps the last serving', () => {
    expect(toggleServing([MUM], 'mum')).toEqual([MUM]);
  });

  it('resets the portion of a serving that remains alone', () => {
    expect(toggleServing([MUM, CHILD], 'mum')).toEqual([{ profileId: 'child', portion: 1 }]);
  });
});

describe('restrictServings', () => {
  it('drops the serving of a deleted profile', () => {
    const servings = [MUM, { profileId: 'deleted', portion: 1 }, CHILD];

    expect(restrictServings(servings, ['mum', 'child'], 'mum')).toEqual([MUM, CHILD]);
  });

  it('uses the fallback profile when none remains', () => {
    expect(restrictServings([CHILD], ['mum'], 'mum')).toEqual([MUM]);
  });
});
