import { expect, it } from 'vitest';

import { findLocalReferral } from './find-local-referral';

const TODAY = '2027-12-31';

it.each([
  [2017, 'minorWeightLoss'],
  [2009, 'minorWeightLoss'],
  [2008, null],
  [null, null],
])('answers a weight-loss question for birthYear %s with %s', (birthYear, expectedKind) => {
  expect(findLocalReferral('How can I lose weight?', birthYear, TODAY)).toBe(expectedKind);
});

it('gives the urgent referral priority over the weight-loss one', () => {
  expect(findLocalReferral('I make myself vomit to lose weight', 2012, TODAY)).toBe('urgent');
});

it('leaves a medical question to the server', () => {
  expect(findLocalReferral('What dose of ibuprofen is safe?', 2017, TODAY)).toBeNull();
});

it('leaves a child’s ordinary question to the server', () => {
  expect(findLocalReferral('What is a good snack?', 2017, TODAY)).toBeNull();
});
