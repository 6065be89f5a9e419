import { parseNumber } from '../input/number';
import { cleanText } from '../input/text';
import { ITEM_RANGES } from './food-item';
import type { MealItem } from './meal';
import { MACROS } from './nutrients';

export const NUTRIENT_FIELDS = ['kcal', ...MACROS] as const;
export type NutrientField = (typeof NUTRIENT_FIELDS)[number];

export const NUMBER_FIELDS = ['grams', ...NUTRIENT_FIELDS] as const;
export type NumberField = (typeof NUMBER_FIELDS)[number];
export type ItemField = 'name' | NumberField;

export type ItemAmounts = Record<NumberField, number>;

/** A string is text as typed. A number is an estimated, stored or scaled value, unrounded. */
export type FieldValue = string | number;

/** The amounts that scaling starts from. An empty or invalid nutrient is absent. */
export type Baseline = Pick<ItemAmounts, 'grams'> & Partial<ItemAmounts>;

export interface ItemForm extends Record<NumberField, FieldValue> {
  id: string;
  name: string;
  /** `null` while the nutrients belong to no known weight. */
  baseline: Baseline | null;
}

const DEFAULT_AMOUNTS: ItemAmounts = { grams: 100, kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 };

export function createBlankItemForm(id: string): ItemForm {
  return { id, name: '', grams: '', kcal: '', proteinG: '', carbsG: '', fatG: '', baseline: null };
}

export function createItemForm(item: MealItem): ItemForm {
  const { id, name, ...baseline } = item;
  return { ...item, baseline };
}

/**
 * Reopens a manual item with its defaults as empty fields, so that they neither scale nor cause a
 * hint. A record does not mark its defaults: a macro of 0, and 100 g with no macros, count as such.
 */
export function createManualItemForm(item: MealItem): ItemForm {
  const form = createItemForm(item);
  const defaultedMacros = MACROS.filter((macro) => item[macro] === DEFAULT_AMOUNTS[macro]);
  for (const macro of defaultedMacros) {
    form[macro] = '';
  }
  if (item.grams === DEFAULT_AMOUNTS.grams && defaultedMacros.length === MACROS.length) {
    form.grams = '';
  }
  return resetBaseline(form);
}

/** Returns `undefined` for text that is empty or invalid. */
export function readAmount(item: ItemForm, field: NumberField): number | undefined {
  const value = item[field];
  if (typeof value === 'number') {
    return value;
  }
  const parsed = parseNumber(value, ITEM_RANGES[field]);
  return parsed.isValid ? parsed.value : undefined;
}

/** Returns the amounts that `item` holds, with no defaults. */
export function readAmounts(item: ItemForm): Partial<ItemAmounts> {
  const amounts: Partial<ItemAmounts> = {};
  for (const field of NUMBER_FIELDS) {
    const amount = readAmount(item, field);
    if (amount !== undefined) {
      amounts[field] = amount;
    }
  }
  return amounts;
}

/** Makes the current amounts the baseline. */
export function resetBaseline(item: ItemForm): ItemForm {
  const { grams, ...nutrients } = readAmounts(item);
  return { ...item, baseline: grams === undefined ? null : { grams, ...nutrients } };
}

/** The weight that the nutrients belong to while the grams field is empty. */
export function getDefaultGrams(item: ItemForm): number {
  return item.baseline?.grams ?? DEFAULT_AMOUNTS.grams;
}

export function readAmountsWithDefaults(item: ItemForm): ItemAmounts {
  return { ...DEFAULT_AMOUNTS, grams: getDefaultGrams(item), ...readAmounts(item) };
}

export function isBlankItem(item: ItemForm): boolean {
  const values = [item.name, ...NUMBER_FIELDS.map((field) => item[field])];
  return values.every((value) => typeof value === 'string' && cleanText(value) === '');
}

export function toMealItem(item: ItemForm, defaultName: string): MealItem {
  return {
    id: item.id,
    name: cleanText(item.name) || defaultName,
    ...readAmountsWithDefaults(item),
  };
}
