import { classifyQuestion } from '@miska/core/coach/classify-question';
import { isWeightLossQuestion } from '@miska/core/coach/is-weight-loss-question';

import en from '@/locales/en.json';
import uk from '@/locales/uk.json';

const STARTER_QUESTIONS = [en, uk].flatMap((catalogue) => Object.values(catalogue.coach.starters));

describe.each(STARTER_QUESTIONS)('the starter question "%s"', (question) => {
  it('is ordinary', () => {
    expect(classifyQuestion(question)).toBe('ordinary');
  });

  it('is not about weight loss', () => {
    expect(isWeightLossQuestion(question)).toBe(false);
  });
});
