import { describe, expect, it } from 'vitest';

import { parseNumber } from './number';

const range = { min: 0, max: 5000 };

describe('parseNumber', () => {
  it.each([
    ['72,5', 72.5],
    ['72.5', 72.5],
    [' 72,5 ', 72.5],
    [',5', 0.5],
    ['72,', 72],
    ['0,125', 0.125],
    ['1 500', 1500],
    ['1\u00a0500,5', 1500.5],
    ['1,500.5', 1500.5],
    ['1.500,5', 1500.5],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseNumber(text, range)).toEqual({ isValid: true, value });
  });

  it.each([
    ['1,500', 'ambiguous'],
    ['1.500', 'ambiguous'],
    ['  ', 'required'],
    ['1e3', 'notANumber'],
    ['1,5,0', 'notANumber'],
    ['1 5', 'notANumber'],
    ['-5', 'outOfRange'],
    ['5001', 'outOfRange'],
  ])('rejects "%s" as %s', (text, errorCode) => {
    expect(parseNumber(text, range)).toEqual({ isValid: false, errorCode });
  });
});
