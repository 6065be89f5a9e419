import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/form/FieldRow';
import { FormField } from '@/components/form/FormField';
import { usePreference } from '@/hooks/preferences';

import type { HeightTexts } from './height-field-schema';

/** Edits `height` of the enclosing `FormProvider`. */
export function HeightFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<{ height: HeightTexts }>();
  const units = usePreference('units');

  if (units === 'metric') {
    return (
      <FormField
        control={control}
        name="height.cm"
        label={t('profiles.height')}
        unit={t('units.cm')}
        inputMode="decimal"
      />
    );
  }
  return (
    <FieldRow>
      <FormField
        control={control}
        name="height.feet"
        label={t('profiles.heightFeet')}
        inputMode="numeric"
      />
      <FormField
        control={control}
        name="height.inches"
        dependentName="height.feet"
        label={t('profiles.heightInches')}
        inputMode="decimal"
      />
    </FieldRow>
  );
}
