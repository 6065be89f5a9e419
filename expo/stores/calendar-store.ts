import { type LocalDate, toLocalDate } from '@miska/core/calendar/local-date';
import { createStore, type StoreApi } from 'zustand';

export interface CalendarState {
  today: LocalDate;
  /** The day that Today and History show, and that meals and water are logged to. */
  selectedDate: LocalDate;
  selectDate: (date: LocalDate) => void;
  /** Reads the clock. A new day also becomes the selected one. */
  refreshToday: () => void;
}

export function createCalendarStore(): StoreApi<CalendarState> {
  const initialDate = toLocalDate(new Date());
  return createStore((set, get) => ({
    today: initialDate,
    selectedDate: initialDate,
    selectDate: (selectedDate) => set({ selectedDate }),
    refreshToday: () => {
      const today = toLocalDate(new Date());
      if (today !== get().today) {
        set({ today, selectedDate: today });
      }
    },
  }));
}
