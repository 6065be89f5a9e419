import { type LocalDate, parseLocalDate, shiftDate } from '@miska/core/calendar/local-date';
import { getTimeOfDay, type LocalTimestamp } from '@miska/core/calendar/local-timestamp';
import type { Language } from '@miska/core/language';
import {
  type ConvertibleUnit,
  convertFromMetric,
  getDisplayUnit,
  type Quantity,
  type UnitSystem,
} from '@miska/core/units/units';
import type { TFunction } from 'i18next';

import { getHourCycle, getLocaleTag } from './device-locale';

type Unit = ConvertibleUnit | 'kcal' | 'g';

export const NO_BREAK_SPACE = '\u00a0';

const DATE_STYLES = {
  day: { day: 'numeric' },
  weekday: { weekday: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  full: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

export interface Formatter {
  localeTag: string;
  /** Rounds to an integer: "1,500". */
  formatInteger(value: number): string;
  /** Rounds to one decimal and omits digit grouping, so it is valid text for a number field. */
  formatDecimal(value: number): string;
  /** An integer with its unit: "1,500 kcal". */
  formatAmount(value: number, unit: Unit): string;
  getDisplayUnit(quantity: Quantity): ConvertibleUnit;
  /** Converts a stored metric value to the user's units, with no unit label: "8". */
  formatQuantityValue(metricValue: number, quantity: Quantity): string;
  /** Like `formatQuantityValue`, with the unit label: "8 fl oz". */
  formatQuantity(metricValue: number, quantity: Quantity): string;
  formatDate(date: LocalDate, style: DateStyle): string;
  /** "Today", "Yesterday" or the date. */
  formatDay(date: LocalDate, today: LocalDate): string;
  /** The time that a clock showed where `timestamp` was recorded. */
  formatTime(timestamp: LocalTimestamp): string;
}

/** Intl formats are slow to construct on Hermes, so each is constructed once. */
export function createFormatter(t: TFunction, language: Language, units: UnitSystem): Formatter {
  const localeTag = getLocaleTag(language);
  const integerFormat = new Intl.NumberFormat(localeTag, { maximumFractionDigits: 0 });
  const decimalFormat = new Intl.NumberFormat(localeTag, {
    maximumFractionDigits: 1,
    useGrouping: false,
  });
  const hourCycle = getHourCycle();
  const timeFormat = new Intl.DateTimeFormat(localeTag, {
    hour: hourCycle === 'h23' ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle,
    timeZone: 'UTC',
  });
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function appendUnit(valueText: string, unit: Unit): string {
    return valueText + NO_BREAK_SPACE + t(`units.${unit}`);
  }

  function formatQuantityValue(metricValue: number, quantity: Quantity): string {
    const numberFormat = quantity === 'volume' ? integerFormat : decimalFormat;
    return numberFormat.format(convertFromMetric(metricValue, getDisplayUnit(quantity, units)));
  }

  // A date-only string parses as UTC, so formatting in UTC is right in every time zone.
  function formatDate(date: LocalDate, style: DateStyle): string {
    dateFormats[style] ??= new Intl.DateTimeFormat(localeTag, {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    });
    const text = dateFormats[style].format(new Date(date));
    return text.charAt(0).toUpperCase() + text.slice(1);
  }

  function formatDay(date: LocalDate, today: LocalDate): string {
    if (date === today) {
      return t('common.today');
    }
    if (date === shiftDate(today, -1)) {
      return t('common.yesterday');
    }
    const isCurrentYear =
      parseLocalDate(date).getFullYear() === parseLocalDate(today).getFullYear();
    return formatDate(date, isCurrentYear ? 'weekdayDayMonth' : 'dayMonthYear');
  }

  function formatTime(timestamp: LocalTimestamp): string {
    const { hours, minutes } = getTimeOfDay(timestamp);
    return timeFormat.format(Date.UTC(1970, 0, 1, hours, minutes));
  }

  return {
    localeTag,
    formatInteger: (value) => integerFormat.format(value),
    formatDecimal: (value) => decimalFormat.format(value),
    formatAmount: (value, unit) => appendUnit(integerFormat.format(value), unit),
    getDisplayUnit: (quantity) => getDisplayUnit(quantity, units),
    formatQuantityValue,
    formatQuantity: (metricValue, quantity) =>
      appendUnit(formatQuantityValue(metricValue, quantity), getDisplayUnit(quantity, units)),
    formatDate,
    formatDay,
    formatTime,
  };
}
