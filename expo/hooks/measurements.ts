import type { Measurement, WeighIn } from '@miska/core/measurements/measurement';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  createMeasurement,
  deleteMeasurement,
  findMeasurement,
  listRecentMeasurements,
  listRecentWeighIns,
  type MeasurementEdit,
  saveMeasurement,
  updateMeasurement,
} from '@/db/measurements';
import { useFormatter } from '@/providers/contexts';

import { useDatabaseMutation, useDatabaseQuery } from './database';
import { useUndoToast } from './undo';

export function useMeasurement(id: string): Measurement | null {
  return useDatabaseQuery(['measurement', id], ['measurement'], (database) =>
    findMeasurement(database, id),
  );
}

export function useRecentMeasurements(profileId: string, limit: number): Measurement[] {
  return useDatabaseQuery(['recentMeasurements', profileId, limit], ['measurement'], (database) =>
    listRecentMeasurements(database, profileId, limit),
  );
}

export function useRecentWeighIns(profileId: string, limit: number): WeighIn[] {
  return useDatabaseQuery(['recentWeighIns', profileId, limit], ['measurement'], (database) =>
    listRecentWeighIns(database, profileId, limit),
  );
}

export function useCreateMeasurement(): UseMutationResult<
  Measurement,
  Error,
  Omit<Measurement, 'id'>
> {
  return useDatabaseMutation(createMeasurement);
}

export function useUpdateMeasurement(): UseMutationResult<void, Error, MeasurementEdit> {
  return useDatabaseMutation(updateMeasurement);
}

export function useDeleteMeasurement(): UseMutationResult<void, Error, Measurement> {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const showUndoToast = useUndoToast();
  return useDatabaseMutation(deleteMeasurement, (_result, measurement) => {
    const text = t('measurements.deleted', { date: formatDate(measurement.date, 'dayMonth') });
    showUndoToast(text, (database) => saveMeasurement(database, measurement));
  });
}
