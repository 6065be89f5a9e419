import { type LocalDate, parseLocalDate } from '../calendar/local-date';

export const ADULT_AGE = 18;

/** Returns the age reached in the year of `date`: a profile has a birth year and no birthday. */
export function calculateAge(birthYear: number, date: LocalDate): number {
  return parseLocalDate(date).getFullYear() - birthYear;
}
