import en from '@/locales/en.json';
import uk from '@/locales/uk.json';

import { createI18n } from './create-i18n';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function listEntries(catalogue, prefix = '') {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listSignatures(catalogue) {
  const signatures = listEntries(catalogue).map(([key, text]) => {
    const placeholders = [...new Set(text.match(/{{\w+}}/g))].sort();
    return [key.replace(PLURAL_SUFFIX, ''), ...placeholders].join(' ');
  });
  return [...new Set(signatures)].sort();
}

describe('the Ukrainian catalogue', () => {
  it('has the keys and placeholders of the English one', () => {
    expect(listSignatures(uk)).toEqual(listSignatures(en));
  });

  it('has no letter that only Russian uses', () => {
    expect(listEntries(uk).filter(([, text]) => /[ыэъё]/i.test(text))).toEqual([]);
  });

  it('has all four forms of each plural', () => {
    const pluralKeys = listEntries(uk)
      .map(([key]) => key)
      .filter((key) => PLURAL_SUFFIX.test(key));

    const expectedKeys = pluralKeys.flatMap((key) =>
      ['_one', '_few', '_many', '_other'].map((suffix) => key.replace(PLURAL_SUFFIX, suffix)),
    );

    expect(new Set(pluralKeys)).toEqual(new Set(expectedKeys));
  });

  it.each([
    [1, 'Сьогодні лишився 1 запит до ШІ'],
    [2, 'Сьогодні лишилося 2 запити до ШІ'],
    [5, 'Сьогодні лишилося 5 запитів до ШІ'],
    [11, 'Сьогодні лишилося 11 запитів до ШІ'],
    [21, 'Сьогодні лишився 21 запит до ШІ'],
  ])('picks the plural form for %d', (count, expectedText) => {
    expect(createI18n('uk').t('ai.actionsLeft', { count })).toBe(expectedText);
  });
});
