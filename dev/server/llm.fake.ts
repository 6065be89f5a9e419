import { truncateText } from '@miska/core/input/text';
import type { Language } from '@miska/core/language';
import { type FoodItem, MAX_ITEM_NAME_LENGTH } from '@miska/core/meals/food-item';
import { MAX_MEAL_ITEM_COUNT } from '@miska/core/meals/meal';
import type { Llm } from '@miska/server/ai/llm';

import { DEFAULT_SERVING, SAMPLE_FOODS, type Serving } from './sample-foods';

const PHRASE_SEPARATOR = /[,;+\n]|\s(?:and|with|і|й|та|з|із|зі)\s/i;
const WORD_PATTERN = /[\p{L}\d]+/gu;
const LETTER_PATTERN = /\p{L}/u;
const PHOTO_DESCRIPTION = 'chicken, rice, salad';

const NAME_SUFFIXES: Record<Language, string> = { en: ' (fake AI)', uk: ' (імітація ШІ)' };

const COUNT_WORDS = [
  { count: 2, words: ['2', 'two', 'два', 'дві'] },
  { count: 3, words: ['3', 'three', 'три'] },
  { count: 4, words: ['4', 'four', 'чотири'] },
];

const COACH_REPLIES: Record<Language, string> = {
  en:
    'This is a fixed reply from the fake AI of the development server. Set LLM_BASE_URL and ' +
    'LLM_MODEL to use a real model.\n\nA sample tip: add vegetables to one more meal today, ' +
    'and keep a glass of water nearby.',
  uk:
    'Це незмінна відповідь імітації ШІ на сервері для розробки. Щоб підключити справжню модель, ' +
    'задайте LLM_BASE_URL і LLM_MODEL.\n\nПриклад поради: додайте сьогодні овочі ще до однієї ' +
    'страви й тримайте поруч склянку води.',
};

function multiplyServing(serving: Serving, count: number): Serving {
  return {
    grams: serving.grams * count,
    kcal: serving.kcal * count,
    proteinG: serving.proteinG * count,
    carbsG: serving.carbsG * count,
    fatG: serving.fatG * count,
  };
}

function createItem(phrase: string, language: Language): FoodItem {
  const phraseWords: string[] = phrase.toLowerCase().match(WORD_PATTERN) ?? [];
  const food = SAMPLE_FOODS.find(({ stems }) =>
    stems.some((stem) => phraseWords.some((word) => word.startsWith(stem))),
  );
  const quantity = COUNT_WORDS.find(({ words }) =>
    words.some((word) => phraseWords.includes(word)),
  );
  const suffix = NAME_SUFFIXES[language];
  const name = food?.names[language] ?? phrase.trim();
  return {
    name: truncateText(name, MAX_ITEM_NAME_LENGTH - suffix.length) + suffix,
    ...multiplyServing(food?.serving ?? DEFAULT_SERVING, quantity?.count ?? 1),
  };
}

/** Looks foods up in a small table, sees the same meal in every photo, and labels its output. */
export const fakeLlm: Llm = {
  async estimateMeal({ language, text = '', photoBase64 }) {
    const description = photoBase64 ? `${PHOTO_DESCRIPTION}, ${text}` : text;
    return description
      .split(PHRASE_SEPARATOR)
      .filter((phrase) => LETTER_PATTERN.test(phrase))
      .slice(0, MAX_MEAL_ITEM_COUNT)
      .map((phrase) => createItem(phrase, language));
  },
  async answerQuestion({ language }) {
    return { isReferral: false, reply: COACH_REPLIES[language] };
  },
};
