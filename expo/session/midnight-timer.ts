import { parseLocalDate, shiftDate } from '@miska/core/calendar/local-date';
import { AppState } from 'react-native';

import type { Session } from '@/use-cases/open-session';

/** Keeps `today` current. Timers do not run in the background, so the foreground restarts it. */
export function startMidnightTimer({ calendarStore }: Session): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(): void {
    clearTimeout(timer);
    calendarStore.getState().refreshToday();
    const midnight = parseLocalDate(shiftDate(calendarStore.getState().today, 1));
    timer = setTimeout(restartTimer, midnight.getTime() - Date.now());
  }

  restartTimer();
  const subscription = AppState.addEventListener('change', restartTimer);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
