import { MACROS } from '@miska/core/meals/nutrients';
import Calculator from 'lucide-react-native/icons/calculator';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/form/FieldRow';
import { FormField } from '@/components/form/FormField';
import { Button } from '@/design-system/Button';
import { Card } from '@/design-system/Card';
import { Column } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { useFormatter } from '@/providers/contexts';

import { SuggestGoalsDialog } from './suggest-goals/SuggestGoalsDialog';
import type { ProfileForm } from './use-profile-form';

interface GoalFieldsProps {
  form: ProfileForm;
  hint: string;
  latestWeightKg?: number;
}

export function GoalFields({ form, hint, latestWeightKg }: GoalFieldsProps): ReactNode {
  const { t } = useTranslation();
  const waterUnit = useFormatter().getDisplayUnit('volume');
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const fieldProps = {
    control: form.control,
    inputMode: 'numeric',
    selectTextOnFocus: true,
  } as const;

  return (
    <Card gap="lg">
      <Column gap="xs">
        <Text variant="heading" role="heading">
          {t('profiles.goals.title')}
        </Text>
        <Text variant="detail" color="textSecondary">
          {hint}
        </Text>
      </Column>
      <Button
        label={t('profiles.suggestion.title')}
        variant="secondary"
        icon={Calculator}
        onPress={() => setIsDialogVisible(true)}
      />
      <FormField
        {...fieldProps}
        name="targets.kcal"
        label={t('meal.calories')}
        unit={t('units.kcal')}
      />
      <FieldRow>
        {MACROS.map((macro) => (
          <FormField
            key={macro}
            {...fieldProps}
            name={`targets.${macro}`}
            label={t(`meal.macros.${macro}`)}
            unit={t('units.g')}
          />
        ))}
      </FieldRow>
      <FieldRow>
        <FormField
          {...fieldProps}
          name="targets.waterMl"
          label={t('water.title')}
          unit={t(`units.${waterUnit}`)}
        />
        <FormField {...fieldProps} name="targets.steps" label={t('profiles.goals.steps')} />
      </FieldRow>
      {isDialogVisible && (
        <SuggestGoalsDialog
          form={form}
          latestWeightKg={latestWeightKg}
          onClose={() => setIsDialogVisible(false)}
        />
      )}
    </Card>
  );
}
