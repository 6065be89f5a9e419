import { describe, expect, it } from 'vitest';

import { groupMeals, listFrequentMeals, suggestMeals } from './frequent-meals';

function buildItem(name, overrides = {}) {
  return { name, grams: 100, kcal: 150, proteinG: 10, carbsG: 15, fatG: 5, ...overrides };
}

function buildMeal(name, { day = 1, ...overrides } = {}) {
  return {
    eatenAt: new Date(Date.UTC(2027, 0, day, 12)).toISOString(),
    type: 'lunch',
    inputText: null,
    items: [buildItem(name)],
    ...overrides,
  };
}

function rankForLunch(meals) {
  return listFrequentMeals(groupMeals(meals), 'lunch');
}

function listNames(meals) {
  return meals.map((meal) => meal.items[0].name);
}

function suggestNames(meals, query) {
  return listNames(suggestMeals(groupMeals(meals), 'lunch', query));
}

describe('listFrequentMeals', () => {
  it('ranks by count', () => {
    const meals = [buildMeal('Salad', { day: 5 }), buildMeal('Soup'), buildMeal('Soup')];

    expect(listNames(rankForLunch(meals))).toEqual(['Soup', 'Salad']);
  });

  it('puts the current meal type before a higher count', () => {
    const porridge = buildMeal('Porridge', { type: 'breakfast' });
    const meals = [porridge, porridge, buildMeal('Soup')];

    expect(listNames(rankForLunch(meals))).toEqual(['Soup', 'Porridge']);
  });

  it('breaks a tie by recency', () => {
    const meals = [buildMeal('Soup', { day: 1 }), buildMeal('Salad', { day: 2 })];

    expect(listNames(rankForLunch(meals))).toEqual(['Salad', 'Soup']);
  });

  it('offers the latest portion of a meal', () => {
    const latestMeal = buildMeal('Soup', { day: 2, items: [buildItem('Soup', { kcal: 300 })] });

    expect(rankForLunch([buildMeal('Soup'), latestMeal])).toEqual([latestMeal]);
  });

  it('treats the same foods in another order and letter case as one meal', () => {
    const meals = [
      buildMeal('Eggs', { items: [buildItem('Eggs'), buildItem('Toast')] }),
      buildMeal('Eggs', { items: [buildItem('toast'), buildItem('EGGS')] }),
    ];

    expect(rankForLunch(meals)).toHaveLength(1);
  });

  it('distinguishes unnamed items by kcal', () => {
    const meals = [400, 600, 600].map((kcal) =>
      buildMeal('Lunch', {
        items: [buildItem('Lunch', { kcal, defaultedFields: ['name'] })],
      }),
    );

    expect(rankForLunch(meals).map((meal) => meal.items[0].kcal)).toEqual([600, 400]);
  });

  it('keeps names that are only an emoji apart', () => {
    expect(listNames(rankForLunch([buildMeal('🍕'), buildMeal('🍎')]))).toEqual(['🍕', '🍎']);
  });

  it('returns at most 8 meals', () => {
    const meals = Array.from({ length: 9 }, (_value, index) => buildMeal(`Dish ${index}`));

    expect(rankForLunch(meals)).toHaveLength(8);
  });
});

describe('suggestMeals', () => {
  it.each([
    ['BOIL', 'Boiled eggs'],
    ['  eggs,  boi', 'Boiled eggs'],
    ['бОрЩ', 'Борщ зі сметаною'],
    ["м'яс", 'М’ясо з овочами'],
    ['мʼяс', 'М’ясо з овочами'],
    ['мяс', 'М’ясо з овочами'],
    ['shepherd’s', "Shepherd's pie"],
    ['йог'.normalize('NFD'), 'Йогурт'],
    ['milk (2.5%', 'Milk (2.5%)'],
  ])('matches %j to %j', (query, name) => {
    expect(suggestNames([buildMeal(name), buildMeal('Salad')], query)).toEqual([name]);
  });

  it.each(['', ' ', 'b', '.*', 'oiled', 'boiled rice'])('matches nothing to %j', (query) => {
    expect(suggestNames([buildMeal('Boiled eggs')], query)).toEqual([]);
  });

  it('matches the description of an earlier meal with the same foods', () => {
    const meals = [
      buildMeal('Beetroot soup', { inputText: 'granny’s borscht' }),
      buildMeal('Beetroot soup', { day: 2 }),
    ];

    expect(suggestNames(meals, 'borscht')).toEqual(['Beetroot soup']);
  });

  it('returns the 3 highest-ranked matches', () => {
    const meals = [1, 2, 3, 4].map((day) => buildMeal(`Soup ${day}`, { day }));

    expect(suggestNames(meals, 'soup')).toEqual(['Soup 4', 'Soup 3', 'Soup 2']);
  });
});
