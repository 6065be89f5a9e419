const MAX_INTERVAL_COUNT = 5;
const STEP_MULTIPLIERS = [1, 2, 5];

export interface ChartAxis {
  min: number;
  max: number;
  /** Evenly spaced round values, from `min` to `max`. */
  ticks: number[];
}

/** Rounds up to 1, 2 or 5 times a power of ten. */
function roundStepUp(step: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(step));
  const multiplier = STEP_MULTIPLIERS.find((candidate) => candidate * magnitude >= step) ?? 10;
  return multiplier * magnitude;
}

/** Returns an axis that contains all `values`, of which there must be at least one. */
export function calculateChartAxis(values: readonly number[], minStep: number): ChartAxis {
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const step = roundStepUp(Math.max((maxValue - minValue) / MAX_INTERVAL_COUNT, minStep));
  const min = Math.floor(minValue / step) * step;
  const intervalCount = Math.max(Math.ceil((maxValue - min) / step), 1);
  return {
    min,
    max: min + intervalCount * step,
    ticks: Array.from({ length: intervalCount + 1 }, (_, index) => min + index * step),
  };
}
