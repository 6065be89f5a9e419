import { type LocalDate, toLocalDate } from '../calendar/local-date';

const MS_PER_MINUTE = 60_000;
/** A shorter time awake does not end the night's sleep. */
const MIN_SESSION_GAP_MS = 120 * MS_PER_MINUTE;

export interface TimeInterval {
  start: Date;
  end: Date;
}

interface SleepSession {
  endMs: number;
  asleepMs: number;
}

function groupIntoSessions(intervals: TimeInterval[]): SleepSession[] {
  const sortedIntervals = intervals
    .map(({ start, end }) => ({ startMs: start.getTime(), endMs: end.getTime() }))
    .sort((first, second) => first.startMs - second.startMs);

  const sessions: SleepSession[] = [];
  for (const { startMs, endMs } of sortedIntervals) {
    const session = sessions.at(-1);
    if (!session || startMs - session.endMs >= MIN_SESSION_GAP_MS) {
      sessions.push({ endMs, asleepMs: endMs - startMs });
    } else if (endMs > session.endMs) {
      session.asleepMs += endMs - Math.max(startMs, session.endMs);
      session.endMs = endMs;
    }
  }
  return sessions;
}

/** Counts time that several stages or devices cover once, on the date that its session ended. */
export function sumSleepMinutesByWakeDate(asleepIntervals: TimeInterval[]): Map<LocalDate, number> {
  const minutesByDate = new Map<LocalDate, number>();
  for (const { endMs, asleepMs } of groupIntoSessions(asleepIntervals)) {
    const wakeDate = toLocalDate(new Date(endMs));
    const previousMinutes = minutesByDate.get(wakeDate) ?? 0;
    minutesByDate.set(wakeDate, previousMinutes + Math.round(asleepMs / MS_PER_MINUTE));
  }
  return minutesByDate;
}
