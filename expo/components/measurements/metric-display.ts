import type { MeasurementMetric } from '@miska/core/measurements/measurement';
import type { Quantity } from '@miska/core/units/units';
import type { TFunction } from 'i18next';

import type { Formatter } from '@/i18n/formatter';

/** `null` marks a percentage, which is the same in every unit system. */
export const METRIC_QUANTITIES: Record<MeasurementMetric, Quantity | null> = {
  weightKg: 'weight',
  bodyFatPct: null,
  waistCm: 'length',
  hipsCm: 'length',
  chestCm: 'length',
};

export function getUnitLabel(
  t: TFunction,
  formatter: Formatter,
  metric: MeasurementMetric,
): string {
  const quantity = METRIC_QUANTITIES[metric];
  return quantity ? t(`units.${formatter.getDisplayUnit(quantity)}`) : '%';
}

/** Formats a stored `value` in the user's units, with no unit label. `null` gives empty text. */
export function formatMetricValue(
  formatter: Formatter,
  metric: MeasurementMetric,
  value: number | null,
): string {
  if (value === null) {
    return '';
  }
  const quantity = METRIC_QUANTITIES[metric];
  return quantity ? formatter.formatQuantityValue(value, quantity) : formatter.formatDecimal(value);
}
