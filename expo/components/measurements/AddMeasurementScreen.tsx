import { createEmptyMeasurement } from '@miska/core/measurements/measurement';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMutateOnce } from '@/components/form/use-mutate-once';
import { RedirectBack } from '@/components/layout/RedirectBack';
import { useCalendar } from '@/hooks/calendar';
import { useCreateMeasurement } from '@/hooks/measurements';
import { useActiveProfile } from '@/providers/contexts';

import { MeasurementEditor } from './MeasurementEditor';

export function AddMeasurementScreen(): ReactNode {
  const { t } = useTranslation();
  const activeProfile = useActiveProfile();
  const [profileId] = useState(activeProfile.id);
  const [initialData] = useState(createEmptyMeasurement(useCalendar().today));
  const creation = useCreateMeasurement();
  const createMeasurement = useMutateOnce(creation);

  // Another phone deleted the profile, and the typed values must not go to its replacement.
  if (activeProfile.id !== profileId) {
    return <RedirectBack />;
  }
  return (
    <MeasurementEditor
      title={t('measurements.newTitle')}
      initialData={initialData}
      isSaved={creation.isSuccess}
      onSave={(data) => createMeasurement({ ...data, profileId })}
    />
  );
}
