import { describe, expect, it } from 'vitest';

import { cleanText, createTextSchema, truncateText } from './text';

describe('cleanText', () => {
  it('removes NUL and an unpaired surrogate', () => {
    expect(cleanText('so\u0000up\ud83c')).toBe('soup');
  });

  it('keeps emoji, quotes and line feeds', () => {
    expect(cleanText('м’ясо "🥩"\nі хліб')).toBe('м’ясо "🥩"\nі хліб');
  });
});

describe('truncateText', () => {
  it('does not split an emoji', () => {
    expect(truncateText('a🍎🍐', 2)).toBe('a🍎');
  });
});

describe('createTextSchema', () => {
  it('counts an emoji as one character', () => {
    expect(createTextSchema(1, 2).parse('🍎🍐')).toBe('🍎🍐');
  });

  it('rejects text that is empty after cleaning', () => {
    expect(createTextSchema(1, 2).safeParse(' \u0000 ').success).toBe(false);
  });
});
