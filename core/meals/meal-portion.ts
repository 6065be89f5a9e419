import { type NumberErrorCode, type NumberRange, parseNumber } from '../input/number';
import { isBlankItem, type ItemForm, readKnownGrams } from './item-form';
import { scaleItemForm } from './item-scaling';
import type { MealForm } from './meal-form';

export const MEAL_PORTIONS = [0.5, 0.75, 1, 1.5, 2] as const;
export const TOTAL_GRAMS_RANGE: NumberRange = { min: 1, max: 20_000 };

/** Returns `null` if there is no item, or one has no weight. */
export function sumGrams(items: readonly ItemForm[]): number | null {
  let totalGrams = 0;
  for (const item of items.filter((item) => !isBlankItem(item))) {
    const grams = readKnownGrams(item);
    if (grams === undefined) {
      return null;
    }
    totalGrams += grams;
  }
  return totalGrams > 0 ? totalGrams : null;
}

function getPortionBaseline(form: MealForm): Pick<MealForm, 'items' | 'portion'> {
  return form.portionBaseline ?? { items: form.items, portion: form.portion };
}

export function setMealPortion(form: MealForm, portion: number): MealForm {
  const portionBaseline = getPortionBaseline(form);
  const ratio = portion / portionBaseline.portion;
  const items = portionBaseline.items.map((item) => scaleItemForm(item, ratio));
  return { ...form, items, portion, portionBaseline, totalGramsText: null };
}

/** Scales the items to a total weight. Empty or invalid `text` restores their baseline. */
export function setTotalGrams(form: MealForm, text: string): MealForm {
  const baseline = getPortionBaseline(form);
  const baselineGrams = sumGrams(baseline.items);
  const parsed = parseNumber(text, TOTAL_GRAMS_RANGE);
  const ratio = parsed.isValid && baselineGrams !== null ? parsed.value / baselineGrams : 1;
  return { ...setMealPortion(form, baseline.portion * ratio), totalGramsText: text };
}

export function findTotalGramsError({ totalGramsText }: MealForm): NumberErrorCode | undefined {
  const parsed = parseNumber(totalGramsText ?? '', TOTAL_GRAMS_RANGE);
  return parsed.isValid || parsed.errorCode === 'required' ? undefined : parsed.errorCode;
}
