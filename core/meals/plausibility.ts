import type { ItemAmounts } from './item-form';

type PlausibilityHint = 'macrosExceedWeight' | 'kcalExceedWeight' | 'kcalDifferFromMacros';

/** Pure fat, the densest food, has 9 kcal per gram. */
const MAX_KCAL_PER_GRAM = 9.1;
const MAX_MACRO_GRAMS_PER_GRAM = 1.02;
const ROUNDING_TOLERANCE = { grams: 1, kcal: 5 };

/** Fibre, polyols and alcohol make a food's kcal differ from those of its macros. */
const MACRO_KCAL_TOLERANCE = { kcal: 20, ratio: 0.2 };

function hasExcessMacros(amounts: Partial<ItemAmounts>): boolean {
  const { grams, proteinG = 0, carbsG = 0, fatG = 0 } = amounts;
  if (grams === undefined) {
    return false;
  }
  return proteinG + carbsG + fatG > MAX_MACRO_GRAMS_PER_GRAM * grams + ROUNDING_TOLERANCE.grams;
}

function hasExcessKcal({ grams, kcal }: Partial<ItemAmounts>): boolean {
  if (grams === undefined || kcal === undefined) {
    return false;
  }
  return kcal > MAX_KCAL_PER_GRAM * grams + ROUNDING_TOLERANCE.kcal;
}

function hasKcalMismatch({ kcal, proteinG, carbsG, fatG }: Partial<ItemAmounts>): boolean {
  if (kcal === undefined || proteinG === undefined || carbsG === undefined || fatG === undefined) {
    return false;
  }
  const macroKcal = 4 * proteinG + 4 * carbsG + 9 * fatG;
  const differenceKcal = Math.abs(kcal - macroKcal);
  return (
    differenceKcal > MACRO_KCAL_TOLERANCE.kcal &&
    differenceKcal > MACRO_KCAL_TOLERANCE.ratio * Math.max(kcal, macroKcal)
  );
}

/** Returns the first hint that applies. An absent amount causes none. */
export function findPlausibilityHint(amounts: Partial<ItemAmounts>): PlausibilityHint | undefined {
  if (hasExcessMacros(amounts)) {
    return 'macrosExceedWeight';
  }
  if (hasExcessKcal(amounts)) {
    return 'kcalExceedWeight';
  }
  return hasKcalMismatch(amounts) ? 'kcalDifferFromMacros' : undefined;
}
