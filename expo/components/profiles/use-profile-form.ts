import { zodResolver } from '@hookform/resolvers/zod';
import { cleanText, countCharacters } from '@miska/core/input/text';
import { calculateAge } from '@miska/core/profiles/age';
import type { GoalTargets } from '@miska/core/profiles/goal';
import { MAX_PROFILE_NAME_LENGTH, type Sex, sexSchema } from '@miska/core/profiles/profile';
import type { TFunction } from 'i18next';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { allowEmpty } from '@/components/form/number-field-schema';
import type { NewProfile } from '@/db/profiles';
import { useCalendar } from '@/hooks/calendar';
import { useFormatter } from '@/providers/contexts';
import type { ProfileInput } from '@/use-cases/save-profile';

import { createBirthYearSchema } from './birth-year-field-schema';
import { createHeightSchema, formatHeightTexts, type HeightTexts } from './height-field-schema';
import { createTargetsSchema, formatTargetTexts, type TargetTexts } from './target-field-schema';

interface ProfileFormValues {
  name: string;
  color: string;
  birthYear: string;
  sex: Sex;
  height: HeightTexts;
  targets: TargetTexts;
  /** Has no field: "Suggest goals" sets it. */
  newWeightKg: number | null;
}

export type ProfileForm = UseFormReturn<ProfileFormValues, unknown, ProfileInput>;

function createNameSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .overwrite(cleanText)
    .min(1, t('profiles.errors.nameRequired'))
    .refine(
      (name) => countCharacters(name) <= MAX_PROFILE_NAME_LENGTH,
      t('profiles.errors.nameTooLong', { max: MAX_PROFILE_NAME_LENGTH }),
    );
}

export function useProfileForm(
  initialProfile: NewProfile,
  initialTargets: GoalTargets,
): ProfileForm {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { today } = useCalendar();

  const schema: z.ZodType<ProfileInput, ProfileFormValues> = z
    .object({
      name: createNameSchema(t),
      color: z.string(),
      birthYear: allowEmpty(createBirthYearSchema(t, today), null),
      sex: sexSchema,
      height: createHeightSchema(t),
      targets: createTargetsSchema(t, formatter, initialTargets),
      newWeightKg: z.number().nullable(),
    })
    .transform(({ height, targets, newWeightKg, ...details }) => ({
      details: { ...details, heightCm: height },
      targets,
      newWeightKg,
    }));

  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: initialProfile.name,
      color: initialProfile.color,
      birthYear: String(initialProfile.birthYear ?? ''),
      sex: initialProfile.sex,
      height: formatHeightTexts(formatter, initialProfile.heightCm),
      targets: formatTargetTexts(formatter, initialTargets),
      newWeightKg: null,
    },
  });
}

/** Returns `null` while the birth year field is empty or invalid. */
export function useEnteredAge({ control }: ProfileForm): number | null {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const birthYearText = useWatch({ control, name: 'birthYear' });
  const birthYear = createBirthYearSchema(t, today).safeParse(birthYearText);
  return birthYear.success ? calculateAge(birthYear.data, today) : null;
}
