import type { LocalDate } from '@miska/core/calendar/local-date';
import type { SyncRecord } from '@miska/core/contract/sync';

import type { FamilyMember } from './family-members';
import { createTimestamp, type ProfileContext } from './profile-context';

const WEIGHT_INTERVAL_DAYS = 3;
const WAIST_INTERVAL_DAYS = 4 * WEIGHT_INTERVAL_DAYS;
/** Before the trend the weight is level, so it stays plausible in a history of any length. */
const TREND_DAY_COUNT = 180;
const DAYS_PER_MONTH = 30;

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

function getTrendWeightKg({ weightKg, monthlyChangeKg }: FamilyMember, daysAgo: number): number {
  return weightKg - (monthlyChangeKg * Math.min(daysAgo, TREND_DAY_COUNT)) / DAYS_PER_MONTH;
}

/** The weight trends towards the member's `weightKg`, and the waist changes in proportion. */
export function generateMeasurements(
  { profileId, member, random }: ProfileContext,
  dates: LocalDate[],
): SyncRecord[] {
  return dates.flatMap((date, dayIndex) => {
    if (dayIndex % WEIGHT_INTERVAL_DAYS !== 0) {
      return [];
    }
    const trendKg = getTrendWeightKg(member, dates.length - 1 - dayIndex);
    const weightKg = roundToTenth(trendKg * random.getNumber(0.995, 1.005));
    const waistCm =
      member.waistCm !== null && dayIndex % WAIST_INTERVAL_DAYS === 0
        ? roundToTenth((member.waistCm * trendKg) / member.weightKg)
        : null;
    return {
      type: 'measurement',
      id: random.createId(),
      profileId,
      updatedAt: createTimestamp(date, 7, 0).at,
      data: { date, weightKg, waistCm, hipsCm: null, chestCm: null, bodyFatPct: null },
    };
  });
}
