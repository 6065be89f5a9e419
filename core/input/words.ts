// Keyboards produce U+0027, U+2019 or U+02BC for an apostrophe, and some people type U+0060.
const APOSTROPHES = /['’ʼ`]/g;
const WORDS_AND_NUMBERS = /\p{L}+|\d+/gu;

/** Returns the lower-case words and numbers of `text`, without apostrophes. */
export function splitWords(text: string): string[] {
  const normalizedText = text.normalize('NFC').toLowerCase().replace(APOSTROPHES, '');
  return normalizedText.match(WORDS_AND_NUMBERS) ?? [];
}
