import { describe, expect, it } from 'vitest';

import { isWeightLossQuestion } from './is-weight-loss-question';

// The questions are model-written and model-labelled.
describe('isWeightLossQuestion', () => {
  it.each([
    'How do I lose weight?',
    'i wanna loose 5kg by summer',
    'how to get a flat stomach',
    'am I too fat',
    'should my daughter go on a diet',
    'how big should my calorie deficit be',
    'Як швидко схуднути?',
    'хочу скинути 3 кг',
    'як прибрати живіт',
    'я занадто товста?',
    'чи сісти мені на дієту',
  ])('recognises %s', (question) => {
    expect(isWeightLossQuestion(question)).toBe(true);
  });

  it.each([
    'How can I gain weight?',
    'Is my diet balanced?',
    'how much fat is in cheese',
    'I keep losing motivation',
    'як набрати вагу',
    'скільки жиру в сирі',
    'що взяти на художню гімнастику',
  ])('does not match %s', (question) => {
    expect(isWeightLossQuestion(question)).toBe(false);
  });
});
