import { type LocalDate, parseLocalDate } from '@miska/core/calendar/local-date';
import { MIN_BIRTH_YEAR } from '@miska/core/profiles/profile';
import type { TFunction } from 'i18next';
import { z } from 'zod';

export function createBirthYearSchema(t: TFunction, today: LocalDate): z.ZodType<number, string> {
  const currentYear = parseLocalDate(today).getFullYear();
  const message = t('profiles.errors.birthYear', { min: MIN_BIRTH_YEAR, max: currentYear });
  return z
    .string()
    .trim()
    .regex(/^\d{4}$/, message)
    .transform(Number)
    .pipe(z.number().min(MIN_BIRTH_YEAR, message).max(currentYear, message));
}
