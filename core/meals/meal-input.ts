import type { Meal } from './meal';

/** Whether `meal` has a text, a photo or a recording to estimate from. */
export function hasMealInput({ inputText, photoUri, recordingUri }: Meal): boolean {
  return Boolean(inputText || photoUri || recordingUri);
}
