import { describe, expect, it } from 'vitest';

import { normalizeQuestion } from './normalize-question';

describe('normalizeQuestion', () => {
  it('puts lower-case words between single spaces', () => {
    expect(normalizeQuestion('ЩО  їсти,\nCoach?!')).toBe(' що їсти coach ');
  });

  it.each(["м'ясо", 'м’ясо', 'мʼясо'])('removes the apostrophe of %s', (word) => {
    expect(normalizeQuestion(word)).toBe(' мясо ');
  });

  it('separates a number from its unit', () => {
    expect(normalizeQuestion('500mg')).toBe(' 500 mg ');
  });

  it('composes a letter with its combining mark', () => {
    expect(normalizeQuestion('і\u0308жа')).toBe(' їжа ');
  });
});
