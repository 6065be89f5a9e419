import { truncateText } from '@miska/core/input/text';
import { MAX_MEAL_TEXT_LENGTH } from '@miska/core/meals/meal';

export function appendTranscript(text: string, transcript: string): string {
  return truncateText(`${text.trim()} ${transcript}`.trim(), MAX_MEAL_TEXT_LENGTH);
}
