import { z } from 'zod';

import { localDateSchema } from '../calendar/local-date';
import { instantSchema, utcOffsetMinutesSchema } from '../calendar/local-timestamp';
import { createNumberSchema, type NumberRange } from '../input/number';
import { convertToMetric, type UnitSystem } from '../units/units';

export const WATER_RANGE_ML: NumberRange = { min: 1, max: 5000 };

/** The amount that one tap adds: 250 ml or 8 fl oz. */
export const WATER_SERVING_ML: Record<UnitSystem, number> = {
  metric: 250,
  us: Math.round(convertToMetric(8, 'flOz')),
};

export const waterEntryDataSchema = z.object({
  at: instantSchema,
  localDate: localDateSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  ml: createNumberSchema(WATER_RANGE_ML).int(),
});
export type WaterEntryData = z.infer<typeof waterEntryDataSchema>;

export interface WaterEntry extends WaterEntryData {
  id: string;
  profileId: string;
}
