import { type DateRange, listDates, type LocalDate, shiftDate } from '../calendar/local-date';
import type { MeasurementData } from '../measurements/measurement';
import { calculateMean } from './mean';

const SMOOTHING_FACTOR = 0.1;
/** The initial trend decays by 0.9 a day. After 120 days, 400 kg of error is under 0.002 kg. */
const WARM_UP_DAY_COUNT = 120;

type WeightMeasurement = Pick<MeasurementData, 'date' | 'weightKg'>;

interface DailyWeight {
  date: LocalDate;
  weightKg: number;
}

export interface WeightDay {
  date: LocalDate;
  /** The mean of the weights measured on `date`, or `null` if there is none. */
  weightKg: number | null;
  /** `null` before the first measured weight and after the last one. */
  trendKg: number | null;
}

function listDailyWeights(measurements: readonly WeightMeasurement[]): DailyWeight[] {
  const dates = [...new Set(measurements.map(({ date }) => date))].sort();
  return dates.flatMap((date) => {
    const dayMeasurements = measurements.filter((measurement) => measurement.date === date);
    const meanKg = calculateMean(dayMeasurements.flatMap(({ weightKg }) => weightKg ?? []));
    return meanKg === null ? [] : [{ date, weightKg: meanKg }];
  });
}

function interpolateWeight(dailyWeights: readonly DailyWeight[], date: LocalDate): number | null {
  const previous = dailyWeights.findLast((dailyWeight) => dailyWeight.date <= date);
  const next = dailyWeights.find((dailyWeight) => dailyWeight.date >= date);
  if (!previous || !next) {
    return null;
  }
  if (previous === next) {
    return previous.weightKg;
  }
  // A date-only string parses as UTC, where every day has the same length.
  const elapsedMs = Date.parse(date) - Date.parse(previous.date);
  const intervalMs = Date.parse(next.date) - Date.parse(previous.date);
  return previous.weightKg + (next.weightKg - previous.weightKg) * (elapsedMs / intervalMs);
}

function advanceTrend(trendKg: number | null, weightKg: number | null): number | null {
  if (trendKg === null || weightKg === null) {
    return weightKg;
  }
  return trendKg + SMOOTHING_FACTOR * (weightKg - trendKg);
}

export function addTrendWarmUp({ startDate, endDate }: DateRange): DateRange {
  return { startDate: shiftDate(startDate, -WARM_UP_DAY_COUNT), endDate };
}

/**
 * Returns an entry for each date of `range`. The trend is an exponential moving average that
 * advances daily, on an interpolated weight between measurements, so sparse ones do not delay it.
 * `measurements` must cover `addTrendWarmUp(range)` and the nearest weight on each side of it.
 */
export function calculateWeightTrend(
  measurements: readonly WeightMeasurement[],
  range: DateRange,
): WeightDay[] {
  const dailyWeights = listDailyWeights(measurements);
  const weightsByDate = new Map(dailyWeights.map(({ date, weightKg }) => [date, weightKg]));

  const days: WeightDay[] = [];
  let trendKg: number | null = null;
  for (const date of listDates(addTrendWarmUp(range))) {
    trendKg = advanceTrend(trendKg, interpolateWeight(dailyWeights, date));
    if (date >= range.startDate) {
      days.push({ date, weightKg: weightsByDate.get(date) ?? null, trendKg });
    }
  }
  return days;
}
