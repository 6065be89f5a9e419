import { useStore } from 'zustand';

import { useSession } from '@/providers/contexts';
import type { CalendarState } from '@/stores/calendar-store';

export function useCalendar(): CalendarState {
  return useStore(useSession().calendarStore);
}
