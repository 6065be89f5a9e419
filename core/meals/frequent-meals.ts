import { splitWords } from '../input/words';
import { isFieldDefaulted, type Meal, type MealItem } from './meal';
import type { MealType } from './meal-type';

export const FREQUENT_MEAL_DAY_COUNT = 30;
export const SUGGESTION_DAY_COUNT = 90;

const MAX_FREQUENT_MEAL_COUNT = 8;
const MAX_SUGGESTION_COUNT = 3;
const MIN_QUERY_LENGTH = 2;

/** The meals that consist of the same foods, in any order and any portion. */
export interface MealGroup {
  latestMeal: Meal;
  count: number;
  types: Set<MealType>;
  /** From the item names and the descriptions. */
  words: Set<string>;
}

function getItemKey(item: MealItem): string {
  // A name that is only an emoji has no words.
  const name = splitWords(item.name).join(' ') || item.name;
  // Unnamed items share a default name, such as "Lunch", so only kcal distinguishes them.
  return isFieldDefaulted(item, 'name') ? `${name}:${Math.round(item.kcal)}` : name;
}

function listSearchWords({ items, inputText }: Meal): string[] {
  return [...items.map((item) => item.name), inputText ?? ''].flatMap(splitWords);
}

/** Returns the groups with the highest count first. Among equals, the most recent is first. */
export function groupMeals(meals: readonly Meal[]): MealGroup[] {
  const latestFirst = [...meals].sort(
    (first, second) => Date.parse(second.eatenAt) - Date.parse(first.eatenAt),
  );
  const groupsByKey = new Map<string, MealGroup>();
  for (const meal of latestFirst) {
    const key = meal.items.map(getItemKey).sort().join('\n');
    const group: MealGroup = groupsByKey.get(key) ?? {
      latestMeal: meal,
      count: 0,
      types: new Set(),
      words: new Set(),
    };
    group.count += 1;
    group.types.add(meal.type);
    listSearchWords(meal).forEach((word) => group.words.add(word));
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()].sort((first, second) => second.count - first.count);
}

function rankByMealType(groups: readonly MealGroup[], type: MealType): Meal[] {
  const groupsOfType = groups.filter((group) => group.types.has(type));
  const otherGroups = groups.filter((group) => !group.types.has(type));
  return [...groupsOfType, ...otherGroups].map((group) => group.latestMeal);
}

/** Keeps the order of `groups`, except that meals that were eaten as `type` come first. */
export function listFrequentMeals(groups: readonly MealGroup[], type: MealType): Meal[] {
  return rankByMealType(groups, type).slice(0, MAX_FREQUENT_MEAL_COUNT);
}

function hasWordWithPrefix(group: MealGroup, prefix: string): boolean {
  return [...group.words].some((word) => word.startsWith(prefix));
}

/** Lists the meals in which every word of `query` starts a word, ranked like frequent meals. */
export function suggestMeals(groups: readonly MealGroup[], type: MealType, query: string): Meal[] {
  const prefixes = splitWords(query);
  if (prefixes.join('').length < MIN_QUERY_LENGTH) {
    return [];
  }
  const matches = groups.filter((group) =>
    prefixes.every((prefix) => hasWordWithPrefix(group, prefix)),
  );
  return rankByMealType(matches, type).slice(0, MAX_SUGGESTION_COUNT);
}
