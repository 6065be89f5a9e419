import { createTimestampOnDate } from '@miska/core/calendar/local-timestamp';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { useCalendar } from '@/hooks/calendar';
import { useCreateWaterEntry } from '@/hooks/water-entries';
import { useActiveProfile } from '@/providers/contexts';

/** Returns a function that logs water for the active profile on the selected day. */
export function useLogWater(): (ml: number) => void {
  const profile = useActiveProfile();
  const { selectedDate } = useCalendar();
  const { mutate: createEntry } = useCreateWaterEntry();

  return (ml) => {
    void impactAsync(ImpactFeedbackStyle.Light);
    createEntry({ ...createTimestampOnDate(selectedDate, new Date()), profileId: profile.id, ml });
  };
}
