import type { LocalTimestamp } from '../calendar/local-timestamp';
import { cleanText } from '../input/text';
import {
  createItemForm,
  isBlankItem,
  type ItemForm,
  readAmountsWithDefaults,
  toMealItem,
} from './item-form';
import { getMealTimestamp, type Meal, type MealItem, toMealTime } from './meal';
import type { MealType } from './meal-type';
import { type Nutrients, sumNutrients } from './nutrients';
import type { Serving } from './serving';

/** Everything that the meal editor changes. It is stored as JSON with a draft. */
export interface MealForm {
  items: ItemForm[];
  /** The whole-meal portion. `items` are already scaled by it. */
  portion: number;
  /** What the whole-meal portion scales from. `null` stands for the current values. */
  portionBaseline: Pick<MealForm, 'items' | 'portion'> | null;
  /** The total weight as typed. Any other change of the items resets it to `null`. */
  totalGramsText: string | null;
  /** Never empty. The first profile owns the edited meal, and each other one gets a copy. */
  servings: Serving[];
  type: MealType;
  timestamp: LocalTimestamp;
  inputText: string;
  /** The draft's recording, until its transcript is appended to `inputText`. */
  untranscribedRecordingUri: string | null;
}

export function createMealForm(meal: Meal): MealForm {
  return {
    items: meal.items.map(createItemForm),
    portion: 1,
    portionBaseline: null,
    totalGramsText: null,
    servings: [{ profileId: meal.profileId, portion: 1 }],
    type: meal.type,
    timestamp: getMealTimestamp(meal),
    inputText: meal.inputText ?? '',
    untranscribedRecordingUri: meal.recordingUri,
  };
}

export function setItems(form: MealForm, items: ItemForm[]): MealForm {
  return { ...form, items, portionBaseline: null, totalGramsText: null };
}

export function listFilledItems(form: MealForm): ItemForm[] {
  return form.items.filter((item) => !isBlankItem(item));
}

export function sumFormNutrients(form: MealForm): Nutrients {
  return sumNutrients(listFilledItems(form).map(readAmountsWithDefaults));
}

/** Keeps the items that the user has typed, before the estimated ones. */
export function appendEstimate(form: MealForm, estimatedItems: readonly MealItem[]): MealForm {
  const items = [...listFilledItems(form), ...estimatedItems.map(createItemForm)];
  return { ...setItems(form, items), portion: 1 };
}

/** Returns `meal` with the form's values, and a default in each empty or invalid field. */
export function applyMealForm(meal: Meal, form: MealForm, defaultItemName: string): Meal {
  return {
    ...meal,
    ...toMealTime(form.timestamp),
    profileId: form.servings[0]?.profileId ?? meal.profileId,
    type: form.type,
    inputText: cleanText(form.inputText) || null,
    items: listFilledItems(form).map((item) => toMealItem(item, defaultItemName)),
  };
}
