import { parseNumber } from '../input/number';
import { cleanText } from '../input/text';
import { ITEM_RANGES } from './food-item';
import { type MealItem, OPTIONAL_ITEM_FIELDS, type OptionalItemField } from './meal';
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
type Baseline = Pick<ItemAmounts, 'grams'> & Partial<ItemAmounts>;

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

/** A defaulted field is empty again, so that it is no scaling baseline and causes no hint. */
export function createItemForm({ defaultedFields = [], ...values }: MealItem): ItemForm {
  const item: ItemForm = { ...values, baseline: null };
  for (const field of defaultedFields) {
    item[field] = '';
  }
  return resetBaseline(item);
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

/** Returns `undefined` if the weight was neither typed nor estimated. */
export function readKnownGrams(item: ItemForm): number | undefined {
  return readAmount(item, 'grams') ?? item.baseline?.grams;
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

function listDefaultedFields(item: ItemForm): OptionalItemField[] {
  const values = {
    ...readAmounts(item),
    name: cleanText(item.name) || undefined,
    grams: readKnownGrams(item),
  };
  return OPTIONAL_ITEM_FIELDS.filter((field) => values[field] === undefined);
}

export function toMealItem(item: ItemForm, defaultName: string): MealItem {
  const mealItem = {
    id: item.id,
    name: cleanText(item.name) || defaultName,
    ...readAmountsWithDefaults(item),
  };
  const defaultedFields = listDefaultedFields(item);
  return defaultedFields.length > 0 ? { ...mealItem, defaultedFields } : mealItem;
}
