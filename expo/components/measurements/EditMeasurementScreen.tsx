import type { Measurement } from '@miska/core/measurements/measurement';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { pickChangedFields } from '@/components/form/pick-changed-fields';
import { useMutateOnce } from '@/components/form/use-mutate-once';
import { RedirectBack } from '@/components/layout/RedirectBack';
import { Button } from '@/design-system/Button';
import { useDeleteMeasurement, useMeasurement, useUpdateMeasurement } from '@/hooks/measurements';
import { useActiveProfile } from '@/providers/contexts';

import { MeasurementEditor } from './MeasurementEditor';

function StoredMeasurementEditor({ measurement }: { measurement: Measurement }): ReactNode {
  const { t } = useTranslation();
  const [initialData] = useState(measurement);
  const update = useUpdateMeasurement();
  const updateMeasurement = useMutateOnce(update);
  const deleteMeasurement = useMutateOnce(useDeleteMeasurement());

  return (
    <MeasurementEditor
      title={t('measurements.editTitle')}
      initialData={initialData}
      isSaved={update.isSuccess}
      onSave={(data) =>
        updateMeasurement({ measurement, changedFields: pickChangedFields(initialData, data) })
      }
    >
      <Button
        label={t('measurements.delete')}
        variant="plainDanger"
        icon={Trash}
        onPress={() => deleteMeasurement(measurement)}
      />
    </MeasurementEditor>
  );
}

export function EditMeasurementScreen(): ReactNode {
  const { measurementId } = useLocalSearchParams<{ measurementId: string }>();
  const measurement = useMeasurement(measurementId);
  const profile = useActiveProfile();

  if (measurement?.profileId !== profile.id) {
    return <RedirectBack />;
  }
  return <StoredMeasurementEditor key={measurement.id} measurement={measurement} />;
}
