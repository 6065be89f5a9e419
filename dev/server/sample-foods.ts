import type { Language } from '@miska/core/language';
import type { FoodItem } from '@miska/core/meals/food-item';

export type Serving = Omit<FoodItem, 'name'>;

interface SampleFood {
  names: Record<Language, string>;
  /** Lower-case beginnings of the words that name the food, in both languages. */
  stems: string[];
  serving: Serving;
}

type Row = [
  englishName: string,
  ukrainianName: string,
  stems: string,
  grams: number,
  kcal: number,
  proteinG: number,
  carbsG: number,
  fatG: number,
];

/** Approximate values for one serving. The first match wins, so dishes precede ingredients. */
const ROWS: Row[] = [
  ['Borscht', 'Борщ', 'borsch борщ', 350, 190, 9, 21, 8],
  ['Soup', 'Суп', 'soup суп', 300, 150, 8, 17, 5.5],
  ['Salad', 'Салат', 'salad салат', 150, 95, 2, 7, 7],
  ['Sandwich', 'Бутерброд', 'sandwich бутерброд сендвіч', 150, 360, 17, 36, 16],
  ['Pizza', 'Піца', 'pizza піц', 110, 290, 12, 36, 11],
  ['Varenyky', 'Вареники', 'varenyk dumpling вареник', 200, 370, 10, 62, 9],
  ['Pasta', 'Макарони', 'pasta spaghetti макарон паст', 200, 315, 11.5, 62, 2],
  ['Oatmeal', 'Вівсянка', 'oat porridge вівсян', 250, 180, 6, 30, 4],
  ['Coffee', 'Кава', 'coffee latte кава каву кави лате', 200, 40, 2, 3, 2],
  ['Yogurt', 'Йогурт', 'yogurt yoghurt йогурт', 150, 110, 8, 9, 4.5],
  ['Eggs', 'Яйця', 'egg яйц яєц', 50, 77.5, 6.3, 0.6, 5.3],
  ['Toast', 'Тост', 'toast тост грінк', 30, 80, 2.7, 15, 1],
  ['Bread', 'Хліб', 'bread хліб', 35, 90, 3, 17, 1],
  ['Chicken', 'Курка', 'chicken курк куряч', 150, 250, 46, 0, 5.5],
  ['Salmon', 'Лосось', 'salmon лосос', 140, 290, 31, 0, 17],
  ['Rice', 'Рис', 'rice рис', 160, 210, 4, 45, 0.5],
  ['Buckwheat', 'Гречка', 'buckwheat греч', 170, 155, 6, 33, 1],
  ['Potatoes', 'Картопля', 'potato картопл', 180, 155, 3.5, 36, 0.2],
  ['Sour cream', 'Сметана', 'sour сметан', 30, 60, 0.7, 1.4, 5.8],
  ['Cheese', 'Сир', 'cheese сир', 30, 115, 7, 0.5, 9.5],
  ['Butter', 'Масло', 'butter масл', 10, 72, 0.1, 0, 8.1],
  ['Milk', 'Молоко', 'milk молок', 240, 125, 8, 12, 5],
  ['Avocado', 'Авокадо', 'avocado авокадо', 70, 112, 1.4, 6, 10],
  ['Apple', 'Яблуко', 'apple яблук', 180, 95, 0.5, 25, 0.3],
  ['Banana', 'Банан', 'banana банан', 120, 107, 1.3, 27, 0.4],
];

export const DEFAULT_SERVING: Serving = { grams: 150, kcal: 200, proteinG: 8, carbsG: 24, fatG: 8 };

export const SAMPLE_FOODS: SampleFood[] = ROWS.map(
  ([en, uk, stems, grams, kcal, proteinG, carbsG, fatG]) => ({
    names: { en, uk },
    stems: stems.split(' '),
    serving: { grams, kcal, proteinG, carbsG, fatG },
  }),
);
