import { ADULT_AGE } from './age';
import { type GoalTargets, NO_TARGETS } from './goal';
import type { Sex } from './profile';

export const ACTIVITY_LEVELS = ['sedentary', 'light', 'moderate', 'high'] as const;
type ActivityLevel = (typeof ACTIVITY_LEVELS)[number];

const ACTIVITY_FACTORS: Record<ActivityLevel, number> = {
  sedentary: 1.2,
  light: 1.375,
  moderate: 1.55,
  high: 1.725,
};

const MIFFLIN_ST_JEOR_OFFSETS_KCAL: Record<Sex, number> = { m: 5, f: -161, unspecified: -78 };
const MIN_ADULT_KCAL: Record<Sex, number> = { m: 1500, f: 1200, unspecified: 1200 };

/** By age, for moderate activity. Dietary Guidelines for Americans 2015-2020, Table A2-1. */
const CHILD_KCAL: Record<number, { m: number; f: number }> = {
  2: { m: 1000, f: 1000 },
  3: { m: 1400, f: 1200 },
  4: { m: 1400, f: 1400 },
  5: { m: 1400, f: 1400 },
  6: { m: 1600, f: 1400 },
  7: { m: 1600, f: 1600 },
  8: { m: 1600, f: 1600 },
  9: { m: 1800, f: 1600 },
  10: { m: 1800, f: 1800 },
  11: { m: 2000, f: 1800 },
  12: { m: 2200, f: 2000 },
  13: { m: 2200, f: 2000 },
  14: { m: 2400, f: 2000 },
  15: { m: 2600, f: 2000 },
  16: { m: 2800, f: 2000 },
  17: { m: 2800, f: 2000 },
};

const ENERGY_SHARES = { protein: 0.2, carbs: 0.5, fat: 0.3 };
const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9 };

const DEFAULT_TARGETS: GoalTargets = {
  kcal: 2000,
  proteinG: 100,
  carbsG: 250,
  fatG: 67,
  waterMl: 2000,
  steps: 8000,
};

export type SuggestedTargets = Omit<GoalTargets, 'steps'>;

export interface AdultDetails {
  heightCm: number;
  weightKg: number;
  activityLevel: ActivityLevel;
}

/** Adequate intake from drinks: the Institute of Medicine up to age 13, and EFSA from 14. */
function suggestWaterMl(age: number, sex: Sex): number {
  if (age <= 3) {
    return 900;
  }
  if (age <= 8) {
    return 1200;
  }
  if (sex !== 'm') {
    return 1600;
  }
  return age <= 13 ? 1800 : 2000;
}

export function calculateMacroTargets(
  kcal: number,
): Pick<GoalTargets, 'proteinG' | 'carbsG' | 'fatG'> {
  return {
    proteinG: Math.round((kcal * ENERGY_SHARES.protein) / KCAL_PER_GRAM.protein),
    carbsG: Math.round((kcal * ENERGY_SHARES.carbs) / KCAL_PER_GRAM.carbs),
    fatG: Math.round((kcal * ENERGY_SHARES.fat) / KCAL_PER_GRAM.fat),
  };
}

function createTargets(kcal: number, age: number, sex: Sex): SuggestedTargets {
  return {
    kcal,
    ...calculateMacroTargets(kcal),
    waterMl: suggestWaterMl(age, sex),
  };
}

/** Suggests the energy that maintains `weightKg`, by the Mifflin-St Jeor equation. */
export function suggestAdultTargets(
  age: number,
  sex: Sex,
  { heightCm, weightKg, activityLevel }: AdultDetails,
): SuggestedTargets {
  const restingKcal = 10 * weightKg + 6.25 * heightCm - 5 * age + MIFFLIN_ST_JEOR_OFFSETS_KCAL[sex];
  const kcal = Math.round(restingKcal * ACTIVITY_FACTORS[activityLevel]);
  return createTargets(Math.max(kcal, MIN_ADULT_KCAL[sex]), age, sex);
}

/** Returns `null` for an `age` outside 2 to 17. */
export function suggestChildTargets(age: number, sex: Sex): SuggestedTargets | null {
  const kcalBySex = CHILD_KCAL[age];
  if (!kcalBySex) {
    return null;
  }
  const kcal = sex === 'unspecified' ? (kcalBySex.m + kcalBySex.f) / 2 : kcalBySex[sex];
  return createTargets(kcal, age, sex);
}

/** Returns the targets that a new profile starts with. A child under 2 gets none. */
export function getDefaultTargets(age: number | null, sex: Sex): GoalTargets {
  if (age === null || age >= ADULT_AGE) {
    return DEFAULT_TARGETS;
  }
  const childTargets = suggestChildTargets(age, sex);
  return childTargets ? { ...DEFAULT_TARGETS, ...childTargets } : NO_TARGETS;
}
