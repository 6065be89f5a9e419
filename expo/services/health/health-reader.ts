import type { DateRange } from '@miska/core/calendar/local-date';
import { hasHealthData, type HealthDaily } from '@miska/core/health/health-daily';

export type HealthReadResult =
  /** `days` has an entry for each date of the range. */
  | { status: 'connected'; days: HealthDaily[] }
  /** Access is denied, or the health store is missing or unreachable. */
  | { status: 'notConnected' }
  /** The store is unreadable until the phone is unlocked. Earlier results are still valid. */
  | { status: 'locked' };

/** Read-only. Neither method rejects. */
export interface HealthReader {
  /** Shows the system's permission sheet. HealthKit hides the answer, so call `readDays` next. */
  requestAccess(): Promise<void>;
  /** A `range` with no sample at all yields `notConnected`, so pass one of 30 days. */
  readDays(range: DateRange): Promise<HealthReadResult>;
}

/** HealthKit reports denied access as an absence of samples. */
export function createHealthReadResult(days: HealthDaily[]): HealthReadResult {
  return days.some(hasHealthData) ? { status: 'connected', days } : { status: 'notConnected' };
}
