import { type DateRange, listDates, type LocalDate, toLocalDate } from '../calendar/local-date';
import { sumSleepMinutesByWakeDate, type TimeInterval } from './sleep';

/** `null` means that the health store has no data for that metric on `date`. */
export interface HealthDaily {
  date: LocalDate;
  steps: number | null;
  activeKcal: number | null;
  /** The sleep that ended on `date`. */
  sleepMinutes: number | null;
}

/** A day's sum from the health store, which has removed the overlap between its sources. */
export interface DailyTotal {
  dayStart: Date;
  value: number;
}

interface HealthSamples {
  stepTotals: DailyTotal[];
  activeKcalTotals: DailyTotal[];
  asleepIntervals: TimeInterval[];
}

function indexTotalsByDate(totals: DailyTotal[]): Map<LocalDate, number> {
  return new Map(totals.map(({ dayStart, value }) => [toLocalDate(dayStart), value]));
}

/** Returns one entry for each date of `range`, in the device's time zone. */
export function mapSamplesToDays(samples: HealthSamples, range: DateRange): HealthDaily[] {
  const stepsByDate = indexTotalsByDate(samples.stepTotals);
  const activeKcalByDate = indexTotalsByDate(samples.activeKcalTotals);
  const sleepMinutesByDate = sumSleepMinutesByWakeDate(samples.asleepIntervals);

  return listDates(range).map((date) => {
    // A sample that spans midnight is split between two days, which yields fractional steps.
    const steps = stepsByDate.get(date);
    return {
      date,
      steps: steps === undefined ? null : Math.round(steps),
      activeKcal: activeKcalByDate.get(date) ?? null,
      sleepMinutes: sleepMinutesByDate.get(date) ?? null,
    };
  });
}

export function hasHealthData({ steps, activeKcal, sleepMinutes }: HealthDaily): boolean {
  return steps !== null || activeKcal !== null || sleepMinutes !== null;
}
