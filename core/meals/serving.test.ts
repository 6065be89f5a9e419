import { describe, expect, it } from 'vitest';

import { restrictServings, toggleServing } from './serving';

const MUM = { profileId: 'mum', portion: 1 };
const CHILD = { profileId: 'child', portion: 0.5 };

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
