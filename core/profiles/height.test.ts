import { expect, it } from 'vitest';

import { convertFromFeetAndInches, convertToFeetAndInches } from './height';

it('splits centimetres into feet and inches', () => {
  expect(convertToFeetAndInches(168)).toEqual({ feet: 5, inches: 6.1 });
});

it('carries inches that round to 12 into the feet', () => {
  expect(convertToFeetAndInches(182.8)).toEqual({ feet: 6, inches: 0 });
});

it('converts feet and inches to centimetres', () => {
  expect(convertFromFeetAndInches({ feet: 5, inches: 5 })).toBe(165.1);
});
