import type { LocalDate } from '@miska/core/calendar/local-date';
import { router } from 'expo-router';

import { useCalendar } from '@/hooks/calendar';

export function useOpenDay(): (date: LocalDate) => void {
  const { selectDate } = useCalendar();
  return (date) => {
    selectDate(date);
    router.navigate('/');
  };
}
