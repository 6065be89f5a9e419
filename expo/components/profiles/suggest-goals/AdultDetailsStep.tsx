import { zodResolver } from '@hookform/resolvers/zod';
import { MEASUREMENT_RANGES } from '@miska/core/measurements/measurement';
import { ACTIVITY_LEVELS, type AdultDetails } from '@miska/core/profiles/goal-suggestion';
import type { ReactNode } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FieldGroup } from '@/components/form/FieldGroup';
import { FormField } from '@/components/form/FormField';
import {
  createQuantityFieldSchema,
  preserveStoredValue,
} from '@/components/form/number-field-schema';
import { Button } from '@/design-system/Button';
import { Column } from '@/design-system/Layout';
import { RadioRow } from '@/design-system/RadioRow';
import { Text } from '@/design-system/Text';
import { useFormatter } from '@/providers/contexts';

import { createRequiredHeightSchema, type HeightTexts } from '../height-field-schema';
import { HeightFields } from '../HeightFields';

interface AdultDetailsStepProps {
  height: HeightTexts;
  /** The last known weight. It may be outdated, so it only prefills the field. */
  weightKg?: number;
  onSubmit: (details: AdultDetails, height: HeightTexts) => void;
}

export function AdultDetailsStep({ height, weightKg, onSubmit }: AdultDetailsStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantityValue, getDisplayUnit } = useFormatter();
  const weightUnit = getDisplayUnit('weight');
  const weightText = weightKg ? formatQuantityValue(weightKg, 'weight') : '';
  const weightSchema = createQuantityFieldSchema(t, MEASUREMENT_RANGES.weightKg, weightUnit);
  const schema = z.object({
    height: createRequiredHeightSchema(t),
    weightKg: weightKg ? preserveStoredValue(weightSchema, weightText, weightKg) : weightSchema,
    activityLevel: z.enum(ACTIVITY_LEVELS),
  });
  const isHeightKnown = schema.shape.height.safeParse(height).success;

  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { height, weightKg: weightText, activityLevel: 'light' as const },
  });
  const { field: activityField } = useController({ control: form.control, name: 'activityLevel' });
  const submitForm = form.handleSubmit(({ height: heightCm, ...details }) =>
    onSubmit({ ...details, heightCm }, form.getValues('height')),
  );

  return (
    <Column gap="lg">
      <FormProvider {...form}>{!isHeightKnown && <HeightFields />}</FormProvider>
      <Column gap="xs">
        <FormField
          control={form.control}
          name="weightKg"
          label={t('measurements.metrics.weightKg')}
          unit={t(`units.${weightUnit}`)}
          inputMode="decimal"
        />
        <Text variant="caption" color="textSecondary">
          {t('profiles.suggestion.weightHint')}
        </Text>
      </Column>
      <FieldGroup label={t('profiles.suggestion.activity')}>
        <Column role="radiogroup" aria-label={t('profiles.suggestion.activity')}>
          {ACTIVITY_LEVELS.map((level) => (
            <RadioRow
              key={level}
              title={t(`profiles.suggestion.activityLevels.${level}.title`)}
              subtitle={t(`profiles.suggestion.activityLevels.${level}.text`)}
              isSelected={level === activityField.value}
              onPress={() => activityField.onChange(level)}
            />
          ))}
        </Column>
      </FieldGroup>
      <Button label={t('common.continue')} onPress={submitForm} />
    </Column>
  );
}
