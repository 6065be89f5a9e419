import { describe, expect, it } from 'vitest';

import { getReferralText } from './referral-text';

describe('getReferralText', () => {
  it.each(['en', 'uk'])('gives an emergency number in the urgent text in %s', (language) => {
    expect(getReferralText('urgent', language)).toContain('112');
  });

  it.each([
    ['en', 'doctor, pharmacist'],
    ['uk', 'лікаря, фармацевта'],
  ])('suggests a professional in the medical text in %s', (language, expectedPhrase) => {
    expect(getReferralText('medical', language)).toContain(expectedPhrase);
  });

  it.each(['en', 'uk'])('names the age limit in the weight-loss text in %s', (language) => {
    expect(getReferralText('minorWeightLoss', language)).toContain('18');
  });
});
