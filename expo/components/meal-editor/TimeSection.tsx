import type { ReactNode } from 'react';

import { MealTimeSection } from '@/components/meals/MealTimeSection';

import { useEditor } from './editor-context';

export function TimeSection(): ReactNode {
  const type = useEditor((state) => state.form.type);
  const timestamp = useEditor((state) => state.form.timestamp);
  const updateForm = useEditor((state) => state.updateForm);
  return (
    <MealTimeSection
      type={type}
      timestamp={timestamp}
      onTypeChange={(newType) => updateForm(() => ({ type: newType }))}
      onTimestampChange={(newTimestamp) => updateForm(() => ({ timestamp: newTimestamp }))}
    />
  );
}
