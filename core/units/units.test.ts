import { describe, expect, it } from 'vitest';

import { convertFromMetric, convertToMetric } from './units';

describe('unit conversion', () => {
  it('converts 233 lb to 105.6888 kg', () => {
    expect(convertToMetric(233, 'lb')).toBeCloseTo(105.6888, 10);
  });

  it('converts 105.6888 kg to 233 lb', () => {
    expect(convertFromMetric(105.6888, 'lb')).toBeCloseTo(233, 10);
  });
});
