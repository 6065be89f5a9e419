import {
  getTrailingRange,
  listDates,
  type LocalDate,
  toLocalDate,
} from '@miska/core/calendar/local-date';
import type { SyncRecord } from '@miska/core/contract/sync';
import { toMealTime } from '@miska/core/meals/meal';
import { PROFILE_COLORS } from '@miska/core/profiles/profile';

import { FAMILY_MEMBERS } from './family-members';
import { generateGoals } from './generate-goals';
import { generateMeasurements } from './generate-measurements';
import { buildDishItems, MEAL_PLANS } from './menu';
import { createTimestamp, type ProfileContext } from './profile-context';
import { createSeededRandom } from './seeded-random';

interface GenerationOptions {
  seed: number;
  profileCount: number;
  dayCount: number;
  waterEntriesPerDay: number;
  /** No record is later than this. */
  now: Date;
}

function generateProfile(
  { profileId, member }: ProfileContext,
  memberIndex: number,
  startDate: LocalDate,
  now: Date,
): SyncRecord {
  const { name, sex, heightCm } = member;
  const { at } = createTimestamp(startDate, 0, memberIndex);
  const birthYear = now.getFullYear() - member.ageYears;
  const color = PROFILE_COLORS[memberIndex] ?? PROFILE_COLORS[0];
  const data = { name, birthYear, sex, heightCm, color, createdAt: at };
  return { type: 'profile', id: profileId, profileId, updatedAt: at, data };
}

function generateMeals(
  { profileId, member, random }: ProfileContext,
  date: LocalDate,
): SyncRecord[] {
  const dayKcal = member.kcal * random.getNumber(0.8, 1.15);
  return MEAL_PLANS.map(({ type, hours, kcalShare, dishes }) => {
    const timestamp = createTimestamp(date, hours, random.getNumber(0, 60));
    const items = buildDishItems(random.pickItem(dishes), dayKcal * kcalShare);
    return {
      type: 'meal',
      id: random.createId(),
      profileId,
      updatedAt: timestamp.at,
      data: {
        ...toMealTime(timestamp),
        type,
        source: 'manual',
        inputText: null,
        aiEstimated: false,
        createdAt: timestamp.at,
        items: items.map((item) => ({ ...item, id: random.createId() })),
      },
    };
  });
}

function generateWaterEntries(
  { profileId, member, random }: ProfileContext,
  date: LocalDate,
  entryCount: number,
): SyncRecord[] {
  return Array.from({ length: entryCount }, () => {
    const timestamp = createTimestamp(date, random.getNumber(7, 21), random.getNumber(0, 60));
    const ml = (member.waterMl / entryCount) * random.getNumber(0.6, 1.3);
    const data = { ...timestamp, ml: Math.round(ml / 50) * 50 };
    return { type: 'waterEntry', id: random.createId(), profileId, updatedAt: timestamp.at, data };
  });
}

/** Generates a family's history in chronological order, so each profile precedes its records. */
export function generateRecords(options: GenerationOptions): SyncRecord[] {
  const { seed, profileCount, dayCount, waterEntriesPerDay, now } = options;
  const random = createSeededRandom(seed);
  const range = getTrailingRange(toLocalDate(now), dayCount);
  const dates = listDates(range);

  const records = FAMILY_MEMBERS.slice(0, profileCount).flatMap((member, memberIndex) => {
    const context = { profileId: random.createId(), member, random };
    return [
      generateProfile(context, memberIndex, range.startDate, now),
      ...generateGoals(context, dates),
      ...dates.flatMap((date) => generateMeals(context, date)),
      ...dates.flatMap((date) => generateWaterEntries(context, date, waterEntriesPerDay)),
      ...generateMeasurements(context, dates),
    ];
  });
  return records
    .filter((record) => new Date(record.updatedAt) <= now)
    .sort((first, second) => Date.parse(first.updatedAt) - Date.parse(second.updatedAt));
}
