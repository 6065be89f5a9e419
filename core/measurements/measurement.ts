import { z } from 'zod';

import { type LocalDate, localDateSchema } from '../calendar/local-date';
import { createNumberSchema, type NumberRange } from '../input/number';

export const MEASUREMENT_METRICS = [
  'weightKg',
  'bodyFatPct',
  'waistCm',
  'hipsCm',
  'chestCm',
] as const;
export type MeasurementMetric = (typeof MEASUREMENT_METRICS)[number];

export const MEASUREMENT_RANGES = {
  weightKg: { min: 2, max: 400 },
  waistCm: { min: 20, max: 300 },
  hipsCm: { min: 20, max: 300 },
  chestCm: { min: 20, max: 300 },
  bodyFatPct: { min: 2, max: 75 },
} satisfies Record<MeasurementMetric, NumberRange>;

export const measurementDataSchema = z.object({
  date: localDateSchema,
  weightKg: createNumberSchema(MEASUREMENT_RANGES.weightKg).nullable().default(null),
  waistCm: createNumberSchema(MEASUREMENT_RANGES.waistCm).nullable().default(null),
  hipsCm: createNumberSchema(MEASUREMENT_RANGES.hipsCm).nullable().default(null),
  chestCm: createNumberSchema(MEASUREMENT_RANGES.chestCm).nullable().default(null),
  bodyFatPct: createNumberSchema(MEASUREMENT_RANGES.bodyFatPct).nullable().default(null),
});
export type MeasurementData = z.infer<typeof measurementDataSchema>;

export interface Measurement extends MeasurementData {
  id: string;
  profileId: string;
}

export interface WeighIn {
  date: LocalDate;
  weightKg: number;
}

export function createEmptyMeasurement(date: LocalDate): MeasurementData {
  return { date, weightKg: null, waistCm: null, hipsCm: null, chestCm: null, bodyFatPct: null };
}

export function hasMeasuredValue(measurement: MeasurementData): boolean {
  return MEASUREMENT_METRICS.some((metric) => measurement[metric] !== null);
}
