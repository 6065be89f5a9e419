import { z } from 'zod';

import { instantSchema } from '../calendar/local-timestamp';
import { idSchema } from '../id';
import { mealDataSchema } from '../meals/meal';
import { measurementDataSchema } from '../measurements/measurement';
import { goalDataSchema } from '../profiles/goal';
import { profileDataSchema } from '../profiles/profile';
import { waterEntryDataSchema } from '../water/water-entry';

export const MAX_PUSH_RECORD_COUNT = 500;

/** A profile's `profileId` is its own `id`. */
const envelopeSchema = z.object({ id: idSchema, profileId: idSchema, updatedAt: instantSchema });

/** `data` is `null` in a tombstone. */
export const syncRecordSchema = z.discriminatedUnion('type', [
  envelopeSchema.extend({ type: z.literal('profile'), data: profileDataSchema.nullable() }),
  envelopeSchema.extend({ type: z.literal('goal'), data: goalDataSchema.nullable() }),
  envelopeSchema.extend({ type: z.literal('meal'), data: mealDataSchema.nullable() }),
  envelopeSchema.extend({ type: z.literal('waterEntry'), data: waterEntryDataSchema.nullable() }),
  envelopeSchema.extend({ type: z.literal('measurement'), data: measurementDataSchema.nullable() }),
]);
export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type RecordType = SyncRecord['type'];
export const RECORD_TYPES = syncRecordSchema.options.map(({ shape }) => shape.type.value);
export type RecordData<Type extends RecordType> = NonNullable<
  Extract<SyncRecord, { type: Type }>['data']
>;

/** Accepts any value: each record is validated apart, so an invalid one blocks no other. */
const pushedRecordSchema = z.looseObject({ id: z.string().nullable() }).catch({ id: null });

export const pushRequestSchema = z.object({
  records: z.array(pushedRecordSchema).max(MAX_PUSH_RECORD_COUNT),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

const rejectionCodeSchema = z.enum([
  'invalid_record',
  'record_too_large',
  'profile_limit',
  'unknown_profile',
]);
export type RejectionCode = z.infer<typeof rejectionCodeSchema>;

const pushResultSchema = z.object({
  /** `null` if the pushed value has no string `id`. */
  id: z.string().nullable(),
  status: z.enum(['accepted', 'superseded', 'rejected']),
  code: rejectionCodeSchema.optional(),
});
export type PushResult = z.infer<typeof pushResultSchema>;

export const pushResponseSchema = z.object({
  epoch: z.string(),
  results: z.array(pushResultSchema),
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

export const pullQuerySchema = z.object({ cursor: z.coerce.number().int().min(0).default(0) });

export const pullResponseSchema = z.object({
  epoch: z.string(),
  records: z.array(syncRecordSchema),
  cursor: z.int().min(0),
  remainingCount: z.int().min(0),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;
