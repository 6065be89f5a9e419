import { ITEM_RANGES } from './food-item';
import { isWithinItemRange } from './item-validation';

const FINE_STEP_GRAMS = 5;
const COARSE_STEP_GRAMS = 10;
const COARSE_STEP_THRESHOLD_GRAMS = 50;
const QUICK_RATIOS = [0.5, 1, 1.5, 2];

/** Returns the next round weight above `grams`. */
export function incrementGrams(grams: number): number {
  const step = grams < COARSE_STEP_THRESHOLD_GRAMS ? FINE_STEP_GRAMS : COARSE_STEP_GRAMS;
  return Math.min((Math.floor(grams / step) + 1) * step, ITEM_RANGES.grams.max);
}

/** Returns the next round weight below `grams`. */
export function decrementGrams(grams: number): number {
  const step = grams <= COARSE_STEP_THRESHOLD_GRAMS ? FINE_STEP_GRAMS : COARSE_STEP_GRAMS;
  return Math.max((Math.ceil(grams / step) - 1) * step, ITEM_RANGES.grams.min);
}

export function listQuickGrams(baselineGrams: number): number[] {
  const weights = QUICK_RATIOS.map((ratio) => baselineGrams * ratio);
  return weights.filter((grams) => isWithinItemRange('grams', grams));
}
