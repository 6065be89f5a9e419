import type { Weekday } from '@miska/core/calendar/local-date';
import type { Language } from '@miska/core/language';
import type { UnitSystem } from '@miska/core/units/units';
import { getCalendars, getLocales } from 'expo-localization';

/** expo-localization numbers weekdays from 1, which is Sunday. */
const EXPO_MONDAY = 2;

export function getDeviceDefaults(): { language: Language; units: UnitSystem } {
  const [locale] = getLocales();
  return {
    language: locale.languageCode === 'uk' ? 'uk' : 'en',
    units: locale.measurementSystem === 'us' ? 'us' : 'metric',
  };
}

/** Returns the device's regional variant of `language`, such as en-GB, for dates and numbers. */
export function getLocaleTag(language: Language): string {
  return getLocales().find((locale) => locale.languageCode === language)?.languageTag ?? language;
}

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function getFirstWeekday(): Weekday {
  return ((getCalendars()[0].firstWeekday ?? EXPO_MONDAY) - 1) as Weekday;
}

export function getHourCycle(): 'h12' | 'h23' {
  return getCalendars()[0].uses24hourClock === false ? 'h12' : 'h23';
}
