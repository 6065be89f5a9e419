import { truncateText } from '../input/text';
import type { FoodItem } from './food-item';
import { isFieldDefaulted, type MealItem } from './meal';

const MAX_TITLE_LENGTH = 60;

export function shortenTitle(text: string): string {
  const title = truncateText(text, MAX_TITLE_LENGTH);
  return title === text ? title : `${title.replace(/[,\s]+$/, '')}…`;
}

/** Joins the item names. The result is empty for a draft with no items. */
export function getMealTitle(items: readonly FoodItem[]): string {
  return shortenTitle(items.map((item) => item.name).join(', '));
}

export function replaceDefaultNames(items: readonly MealItem[], name: string): MealItem[] {
  return items.map((item) => (isFieldDefaulted(item, 'name') ? { ...item, name } : item));
}
