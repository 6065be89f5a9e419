import { type LocalDate, parseLocalDate } from '@miska/core/calendar/local-date';
import type { HealthDaily } from '@miska/core/health/health-daily';
import { createFakeHealthReader, type FakeHealthReader } from '@test/fakes/health-reader.fake';
import { getDayOfYear } from 'date-fns/getDayOfYear';

/** Leaves gaps in the sleep chart, as nights without a watch do. */
const MISSING_SLEEP_INTERVAL_DAYS = 11;

/** Derives the values from `date`, so every read and every screenshot shows the same ones. */
function createSampleDay(date: LocalDate): HealthDaily {
  const dayOfYear = getDayOfYear(parseLocalDate(date));
  const steps = Math.round(8000 + 3500 * Math.sin(dayOfYear * 2.1));
  const sleepMinutes = Math.round(440 + 50 * Math.sin(dayOfYear * 1.3));
  return {
    date,
    steps,
    activeKcal: Math.round(steps * 0.045),
    sleepMinutes: dayOfYear % MISSING_SLEEP_INTERVAL_DAYS === 0 ? null : sleepMinutes,
  };
}

export function createPreviewHealthReader(): FakeHealthReader {
  const healthReader = createFakeHealthReader(createSampleDay);
  // Granted from the start, so a connection made in the app survives a page reload.
  healthReader.setAccess('granted');
  return healthReader;
}
