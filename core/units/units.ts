import { z } from 'zod';

export const unitSystemSchema = z.enum(['metric', 'us']);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

/** A quantity that is stored in metric and displayed in the user's unit system. */
export type Quantity = 'volume' | 'weight' | 'length';
export type ConvertibleUnit = 'ml' | 'flOz' | 'kg' | 'lb' | 'cm' | 'in';

const DISPLAY_UNITS: Record<Quantity, Record<UnitSystem, ConvertibleUnit>> = {
  volume: { metric: 'ml', us: 'flOz' },
  weight: { metric: 'kg', us: 'lb' },
  length: { metric: 'cm', us: 'in' },
};

const METRIC_FACTORS: Record<ConvertibleUnit, number> = {
  ml: 1,
  flOz: 29.5735,
  kg: 1,
  lb: 0.4536,
  cm: 1,
  in: 2.54,
};

export function getDisplayUnit(quantity: Quantity, units: UnitSystem): ConvertibleUnit {
  return DISPLAY_UNITS[quantity][units];
}

export function convertToMetric(value: number, unit: ConvertibleUnit): number {
  return value * METRIC_FACTORS[unit];
}

export function convertFromMetric(metricValue: number, unit: ConvertibleUnit): number {
  return metricValue / METRIC_FACTORS[unit];
}
