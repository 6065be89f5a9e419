import { type LocalDate, parseLocalDate } from '@miska/core/calendar/local-date';
import { createLocalTimestamp, type LocalTimestamp } from '@miska/core/calendar/local-timestamp';
import { set } from 'date-fns/set';

import type { FamilyMember } from './family-members';
import type { SeededRandom } from './seeded-random';

export interface ProfileContext {
  profileId: string;
  member: FamilyMember;
  random: SeededRandom;
}

export function createTimestamp(date: LocalDate, hours: number, minutes: number): LocalTimestamp {
  return createLocalTimestamp(set(parseLocalDate(date), { hours, minutes }));
}
