import { splitWords } from '../input/words';

/**
 * Returns the lower-case words and numbers of `question`, without apostrophes, each between single
 * spaces. The spaces are the word boundaries of the rules, because `\b` ignores Cyrillic letters.
 */
export function normalizeQuestion(question: string): string {
  return ` ${splitWords(question).join(' ')} `;
}
