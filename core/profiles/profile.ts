import { z } from 'zod';

import { instantSchema } from '../calendar/local-timestamp';
import { createNumberSchema, type NumberRange } from '../input/number';
import { createTextSchema } from '../input/text';

export const MAX_PROFILE_NAME_LENGTH = 40;
export const MIN_BIRTH_YEAR = 1900;
export const HEIGHT_RANGE_CM: NumberRange = { min: 40, max: 250 };

/** Each has a contrast of at least 4.5:1 with the avatar's ivory initial. */
export const PROFILE_COLORS = [
  '#3F7263',
  '#B04A32',
  '#356F96',
  '#94600F',
  '#76589C',
  '#A84770',
  '#5C7329',
  '#6B6459',
] as const;

export const sexSchema = z.enum(['f', 'm', 'unspecified']);
export type Sex = z.infer<typeof sexSchema>;

export const profileDataSchema = z.object({
  name: createTextSchema(1, MAX_PROFILE_NAME_LENGTH),
  birthYear: z.int().min(MIN_BIRTH_YEAR).max(9999).nullable().default(null),
  sex: sexSchema,
  heightCm: createNumberSchema(HEIGHT_RANGE_CM).nullable().default(null),
  color: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
  createdAt: instantSchema,
});
type ProfileData = z.infer<typeof profileDataSchema>;

export interface Profile extends ProfileData {
  id: string;
}

/** The first profile stands in for an active one that was deleted or has not been pulled yet. */
export function findActiveProfile(
  profiles: readonly Profile[],
  activeProfileId: string | null,
): Profile | undefined {
  return profiles.find((profile) => profile.id === activeProfileId) ?? profiles[0];
}

export function pickUnusedColor(profiles: readonly Pick<Profile, 'color'>[]): string {
  const usedColors = profiles.map((profile) => profile.color);
  return PROFILE_COLORS.find((color) => !usedColors.includes(color)) ?? PROFILE_COLORS[0];
}
