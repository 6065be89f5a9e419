import { describe, expect, it } from 'vitest';

import { calculateChartAxis } from './chart-axis';

describe('calculateChartAxis', () => {
  it('ends on the first round value above the maximum', () => {
    expect(calculateChartAxis([0, 1850], 1).ticks).toEqual([0, 500, 1000, 1500, 2000]);
  });

  it('adds no interval above a maximum that is a tick', () => {
    expect(calculateChartAxis([0, 2000], 1).max).toBe(2000);
  });

  it('starts on the first round value below the minimum', () => {
    expect(calculateChartAxis([72.4, 71.2], 0.5).ticks).toEqual([71, 71.5, 72, 72.5]);
  });

  it('uses no step below minStep', () => {
    expect(calculateChartAxis([0, 1.5], 1).ticks).toEqual([0, 1, 2]);
  });

  it('spans one step if all values are equal', () => {
    expect(calculateChartAxis([0, 0], 1)).toEqual({ min: 0, max: 1, ticks: [0, 1] });
  });
});
