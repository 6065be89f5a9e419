// Keyboards produce U+0027, U+2019 or U+02BC for an apostrophe, and some people type U+0060.
const APOSTROPHES = /['’ʼ`]/g;
const WORDS_AND_NUMBERS = /\p{L}+|\d+/gu;

/**
 * Returns the lower-case words and numbers of `question`, without apostrophes, each between single
 * spaces. The spaces are the word boundaries of the rules, because `\b` ignores Cyrillic letters.
 */
export function normalizeQuestion(question: string): string {
  const text = question.normalize('NFC').toLowerCase().replace(APOSTROPHES, '');
  const words = text.match(WORDS_AND_NUMBERS) ?? [];
  return ` ${words.join(' ')} `;
}
