import { z } from 'zod';

import { localDateSchema } from '../calendar/local-date';
import { createNumberSchema, type NumberRange } from '../input/number';

export const MEASUREMENT_RANGES = {
  weightKg: { min: 2, max: 400 },
  waistCm: { min: 20, max: 300 },
  hipsCm: { min: 20, max: 300 },
  chestCm: { min: 20, max: 300 },
  bodyFatPct: { min: 2, max: 75 },
} satisfies Record<string, NumberRange>;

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
