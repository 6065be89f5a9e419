import type { TFunction } from 'i18next';

export const MINUTES_PER_HOUR = 60;

/** Rounds to a minute: "7 h 30 min". */
export function formatDuration(t: TFunction, durationMinutes: number): string {
  const roundedMinutes = Math.round(durationMinutes);
  return t('health.duration', {
    hours: Math.floor(roundedMinutes / MINUTES_PER_HOUR),
    minutes: roundedMinutes % MINUTES_PER_HOUR,
  });
}
