import {
  getTrailingRange,
  listDates,
  type LocalDate,
  parseLocalDate,
  toLocalDate,
} from '@miska/core/calendar/local-date';
import { createLocalTimestamp, type LocalTimestamp } from '@miska/core/calendar/local-timestamp';
import type { SyncRecord } from '@miska/core/contract/sync';
import { toMealTime } from '@miska/core/meals/meal';
import { deriveGoalId } from '@miska/core/profiles/goal';
import { PROFILE_COLORS } from '@miska/core/profiles/profile';
import { set } from 'date-fns/set';

import { FAMILY_MEMBERS, type FamilyMember } from './family-members';
import { buildDishItems, MEAL_PLANS } from './menu';
import { createSeededRandom, type SeededRandom } from './seeded-random';

const MEASUREMENT_INTERVAL_DAYS = 3;

interface GenerationOptions {
  seed: number;
  profileCount: number;
  dayCount: number;
  waterEntriesPerDay: number;
  /** No record is later than this. */
  now: Date;
}

interface ProfileContext {
  profileId: string;
  member: FamilyMember;
  random: SeededRandom;
}

function createTimestamp(date: LocalDate, hours: number, minutes: number): LocalTimestamp {
  return createLocalTimestamp(set(parseLocalDate(date), { hours, minutes }));
}

function generateProfileWithGoal(
  { profileId, member }: ProfileContext,
  memberIndex: number,
  startDate: LocalDate,
  now: Date,
): SyncRecord[] {
  const { name, sex, heightCm, kcal, waterMl } = member;
  const { at } = createTimestamp(startDate, 0, memberIndex);
  const birthYear = now.getFullYear() - member.ageYears;
  const color = PROFILE_COLORS[memberIndex] ?? PROFILE_COLORS[0];
  const macroTargets = {
    proteinG: Math.round((kcal * 0.2) / 4),
    carbsG: Math.round((kcal * 0.5) / 4),
    fatG: Math.round((kcal * 0.3) / 9),
  };
  return [
    {
      type: 'profile',
      id: profileId,
      profileId,
      updatedAt: at,
      data: { name, birthYear, sex, heightCm, color, createdAt: at },
    },
    {
      type: 'goal',
      id: deriveGoalId(profileId, startDate),
      profileId,
      updatedAt: at,
      data: { effectiveDate: startDate, kcal, ...macroTargets, waterMl, steps: 8000 },
    },
  ];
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

function generateMeasurement(
  { profileId, member, random }: ProfileContext,
  date: LocalDate,
): SyncRecord {
  const weightKg = Math.round(member.weightKg * random.getNumber(0.99, 1.01) * 10) / 10;
  return {
    type: 'measurement',
    id: random.createId(),
    profileId,
    updatedAt: createTimestamp(date, 7, 0).at,
    data: { date, weightKg, waistCm: null, hipsCm: null, chestCm: null, bodyFatPct: null },
  };
}

/** Generates a family's history. Each profile precedes its records. */
export function generateRecords(options: GenerationOptions): SyncRecord[] {
  const { seed, profileCount, dayCount, waterEntriesPerDay, now } = options;
  const random = createSeededRandom(seed);
  const range = getTrailingRange(toLocalDate(now), dayCount);
  const dates = listDates(range);
  const measurementDates = dates.filter((_date, index) => index % MEASUREMENT_INTERVAL_DAYS === 0);

  const records = FAMILY_MEMBERS.slice(0, profileCount).flatMap((member, memberIndex) => {
    const context = { profileId: random.createId(), member, random };
    return [
      ...generateProfileWithGoal(context, memberIndex, range.startDate, now),
      ...dates.flatMap((date) => generateMeals(context, date)),
      ...dates.flatMap((date) => generateWaterEntries(context, date, waterEntriesPerDay)),
      ...measurementDates.map((date) => generateMeasurement(context, date)),
    ];
  });
  return records.filter((record) => new Date(record.updatedAt) <= now);
}
