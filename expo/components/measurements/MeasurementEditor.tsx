import { parseLocalDate, toLocalDate } from '@miska/core/calendar/local-date';
import type { MeasurementData, MeasurementMetric } from '@miska/core/measurements/measurement';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeRow } from '@/components/form/DateTimeRow';
import { FieldRow } from '@/components/form/FieldRow';
import { FormField } from '@/components/form/FormField';
import { UnsavedChangesGuard } from '@/components/form/UnsavedChangesGuard';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/design-system/Button';
import { Card } from '@/design-system/Card';
import { ListSection } from '@/design-system/ListSection';
import { Text } from '@/design-system/Text';
import { useCalendar } from '@/hooks/calendar';
import { useActiveProfile, useFormatter } from '@/providers/contexts';

import { getUnitLabel } from './metric-display';
import { useMeasurementForm } from './use-measurement-form';

interface MeasurementEditorProps {
  title: string;
  /** Must not change while the editor is mounted. */
  initialData: MeasurementData;
  isSaved: boolean;
  onSave: (data: MeasurementData) => void;
  /** Actions under the fields. */
  children?: ReactNode;
}

export function MeasurementEditor({
  title,
  initialData,
  isSaved,
  onSave,
  children,
}: MeasurementEditorProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const profile = useActiveProfile();
  const { today } = useCalendar();
  const { control, formState, handleSubmit } = useMeasurementForm(initialData);
  const { field: dateField } = useController({ control, name: 'date' });

  function renderField(metric: MeasurementMetric): ReactNode {
    return (
      <FormField
        control={control}
        name={metric}
        // The weight field shows the error of an empty form, which any field can resolve.
        dependentName="weightKg"
        label={t(`measurements.metrics.${metric}`)}
        unit={getUnitLabel(t, formatter, metric)}
        inputMode="decimal"
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={profile.name} />}
      footer={<Button label={t('common.save')} onPress={handleSubmit(onSave)} />}
    >
      <ListSection>
        <DateTimeRow
          mode="date"
          value={parseLocalDate(dateField.value)}
          valueText={formatter.formatDay(dateField.value, today)}
          onChange={(value) => dateField.onChange(toLocalDate(value))}
        />
      </ListSection>
      <Card gap="lg">
        <Text variant="detail" color="textSecondary">
          {t('measurements.hint')}
        </Text>
        <FieldRow>
          {renderField('weightKg')}
          {renderField('bodyFatPct')}
        </FieldRow>
        <FieldRow>
          {renderField('waistCm')}
          {renderField('hipsCm')}
          {renderField('chestCm')}
        </FieldRow>
      </Card>
      {children}
      <UnsavedChangesGuard hasChanges={formState.isDirty} isFinished={isSaved} />
    </Screen>
  );
}
