import { z } from 'zod';

import { localDateSchema } from '../calendar/local-date';
import { utcOffsetMinutesSchema } from '../calendar/local-timestamp';
import { idSchema } from '../id';
import { cleanText, truncateText } from '../input/text';
import { languageSchema } from '../language';
import { MAX_MEAL_TEXT_LENGTH } from '../meals/meal';
import { unitSystemSchema } from '../units/units';
import { waterEntryDataSchema } from '../water/water-entry';

// The Swift types are generated from these schemas: run `npm run generate:swift` after a change.

/** Keeps the year of `occurredAtMs` at four digits, which a `LocalDate` requires. */
const MAX_EPOCH_MS = Date.UTC(9999, 0, 1);

/** The active profile's totals on `date`. A goal of 0 means that there is no goal. */
export const widgetSnapshotSchema = z.object({
  accountId: idSchema,
  profileId: idSchema,
  profileName: z.string(),
  date: localDateSchema,
  kcalEaten: z.int().min(0),
  kcalGoal: z.int().min(0),
  waterMl: z.int().min(0),
  waterGoalMl: z.int().min(0),
  units: unitSystemSchema,
  language: languageSchema,
});
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;

/** What the phone sends to the watch. Each context replaces the previous one. */
export const watchContextSchema = z.object({
  /** `null` while no account is signed in. */
  snapshot: widgetSnapshotSchema.nullable(),
  /**
   * The most recent messages that the phone has stored or discarded. The watch adds every other
   * water message to `snapshot.waterMl`, so both fields must describe the same database state.
   */
  acknowledgedIds: z.array(z.string()),
});
export type WatchContext = z.infer<typeof watchContextSchema>;

/** `accountId` and `profileId` are those of the snapshot that the watch showed at `occurredAtMs`. */
const envelopeSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  profileId: idSchema,
  occurredAtMs: z.number().min(0).max(MAX_EPOCH_MS),
  utcOffsetMinutes: utcOffsetMinutesSchema,
});

/** Dictation has no length limit, so a long transcript is truncated and not rejected. */
const transcriptSchema = z
  .string()
  .overwrite((text) => truncateText(cleanText(text), MAX_MEAL_TEXT_LENGTH))
  .min(1);

/** What the watch sends to the phone. It resends a message until its `id` is acknowledged. */
export const watchMessageSchema = z.discriminatedUnion('kind', [
  envelopeSchema.extend({ kind: z.literal('water'), ml: waterEntryDataSchema.shape.ml }),
  envelopeSchema.extend({ kind: z.literal('voice'), transcript: transcriptSchema }),
]);
export type WatchMessage = z.infer<typeof watchMessageSchema>;
