import { getDayRange, type LocalDate } from '@miska/core/calendar/local-date';
import type { WaterEntry } from '@miska/core/water/water-entry';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  createWaterEntry,
  deleteWaterEntry,
  listWaterEntries,
  saveWaterEntry,
} from '@/db/water-entries';
import { useFormatter } from '@/providers/contexts';

import { useDatabaseMutation, useDatabaseQuery } from './database';
import { useUndoToast } from './undo';

export function useWaterEntries(profileId: string, date: LocalDate): WaterEntry[] {
  return useDatabaseQuery(['waterEntries', profileId, date], ['waterEntry'], (database) =>
    listWaterEntries(database, profileId, getDayRange(date)),
  );
}

export function useCreateWaterEntry(): UseMutationResult<
  WaterEntry,
  Error,
  Omit<WaterEntry, 'id'>
> {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const showUndoToast = useUndoToast();
  return useDatabaseMutation(createWaterEntry, (entry) =>
    showUndoToast(t('water.added', { amount: formatQuantity(entry.ml, 'volume') }), (database) =>
      deleteWaterEntry(database, entry),
    ),
  );
}

export function useDeleteWaterEntry(): UseMutationResult<void, Error, WaterEntry> {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const showUndoToast = useUndoToast();
  return useDatabaseMutation(deleteWaterEntry, (_result, entry) =>
    showUndoToast(t('water.deleted', { amount: formatQuantity(entry.ml, 'volume') }), (database) =>
      saveWaterEntry(database, entry),
    ),
  );
}
