import { z } from 'zod';

// Control characters other than tab and line feed, and unpaired surrogates. PostgreSQL can store
// neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTERS = /(?![\t\n])[\p{Cc}\p{Cs}]/gu;

export function cleanText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim();
}

/** Counts code points, so an emoji is one character and not two UTF-16 units. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Creates a schema that cleans user text and then checks its length in code points. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(cleanText)
    .min(minLength)
    .refine((text) => countCharacters(text) <= maxLength, {
      error: `Too big: expected string to have <=${maxLength} characters`,
    })
    .meta({ maxLength });
}
