import { GOAL_METRICS } from '@miska/core/profiles/goal';
import { getDefaultTargets } from '@miska/core/profiles/goal-suggestion';
import { pickUnusedColor } from '@miska/core/profiles/profile';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';

import { useProfiles } from '@/hooks/profiles';
import { useFormatter } from '@/providers/contexts';

import { formatTargetTexts } from './target-field-schema';
import { type ProfileForm, useEnteredAge, useProfileForm } from './use-profile-form';

const BLANK_DETAILS = { name: '', birthYear: null, sex: 'unspecified', heightCm: null } as const;
const INITIAL_TARGETS = getDefaultTargets(null, BLANK_DETAILS.sex);

/** A goal field that still holds its default follows the birth year and the sex. */
export function useNewProfileForm(): ProfileForm {
  const formatter = useFormatter();
  const color = pickUnusedColor(useProfiles());
  const form = useProfileForm({ ...BLANK_DETAILS, color }, INITIAL_TARGETS);
  const { control, getValues, setValue } = form;
  const age = useEnteredAge(form);
  const sex = useWatch({ control, name: 'sex' });
  const previousDefaultsRef = useRef(formatTargetTexts(formatter, INITIAL_TARGETS));

  useEffect(() => {
    const defaults = formatTargetTexts(formatter, getDefaultTargets(age, sex));
    for (const metric of GOAL_METRICS) {
      if (getValues(`targets.${metric}`) === previousDefaultsRef.current[metric]) {
        setValue(`targets.${metric}`, defaults[metric]);
      }
    }
    previousDefaultsRef.current = defaults;
  }, [age, sex, formatter, getValues, setValue]);

  return form;
}
