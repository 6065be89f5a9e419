import { sexSchema } from '@miska/core/profiles/profile';
import type { ReactNode } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldGroup } from '@/components/form/FieldGroup';
import { FieldRow } from '@/components/form/FieldRow';
import { FormField } from '@/components/form/FormField';
import { Card } from '@/design-system/Card';
import { SegmentedControl } from '@/design-system/SegmentedControl';
import { usePreference } from '@/hooks/preferences';

import { ColorPicker } from './ColorPicker';
import { HeightFields } from './HeightFields';
import type { ProfileForm } from './use-profile-form';

export function ProfileFields({ form }: { form: ProfileForm }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const { field: sexField } = useController({ control, name: 'sex' });
  const hasOneHeightField = usePreference('units') === 'metric';

  return (
    <FormProvider {...form}>
      <Card gap="lg">
        <FormField
          control={control}
          name="name"
          label={t('profiles.name')}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <FieldGroup label={t('profiles.color')}>
          <ColorPicker control={control} />
        </FieldGroup>
        <FieldRow>
          <FormField
            control={control}
            name="birthYear"
            label={t('profiles.birthYear')}
            inputMode="numeric"
          />
          {hasOneHeightField && <HeightFields />}
        </FieldRow>
        {!hasOneHeightField && <HeightFields />}
        <FieldGroup label={t('profiles.sex')}>
          <SegmentedControl
            label={t('profiles.sex')}
            options={sexSchema.options.map((value) => ({
              value,
              label: t(`profiles.sexes.${value}`),
            }))}
            value={sexField.value}
            onChange={sexField.onChange}
          />
        </FieldGroup>
      </Card>
    </FormProvider>
  );
}
