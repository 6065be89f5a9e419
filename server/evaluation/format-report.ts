import type { Nutrients } from '@miska/core/meals/nutrients';

import type { CaseEstimate, CaseResult } from './run-case';

const KCAL_TOLERANCE_PERCENT = 20;
const CARBS_TOLERANCE_G = 7.5;
const LABEL_WIDTH = 32;

type Row = [label: string, value: string];

function getAbsoluteError(
  { expected, estimated }: CaseEstimate,
  nutrient: keyof Nutrients,
): number {
  return Math.abs(estimated[nutrient] - expected[nutrient]);
}

function formatMeanError(estimates: CaseEstimate[], nutrient: keyof Nutrients): string {
  const total = estimates.reduce((sum, estimate) => sum + getAbsoluteError(estimate, nutrient), 0);
  return (total / estimates.length).toFixed(1);
}

function formatShare(count: number, totalCount: number): string {
  return `${((100 * count) / totalCount).toFixed(1)}% (${count} of ${totalCount})`;
}

/** Uses the nearest-rank method. */
function formatLatency(estimates: CaseEstimate[], percentile: number): string {
  const latenciesMs = estimates
    .map(({ latencyMs }) => latencyMs)
    .sort((first, second) => first - second);
  const rank = Math.ceil((percentile * latenciesMs.length) / 100);
  return `${latenciesMs[rank - 1]?.toFixed(0)} ms`;
}

function isKcalWithinTolerance(estimate: CaseEstimate): boolean {
  return (
    100 * getAbsoluteError(estimate, 'kcal') <= KCAL_TOLERANCE_PERCENT * estimate.expected.kcal
  );
}

function isCarbsWithinTolerance(estimate: CaseEstimate): boolean {
  return getAbsoluteError(estimate, 'carbsG') <= CARBS_TOLERANCE_G;
}

/** A share is of all `mealCount` meals, so a model gains nothing by failing on the hard ones. */
function listAccuracyRows(estimates: CaseEstimate[], mealCount: number): Row[] {
  const kcalMatchCount = estimates.filter(isKcalWithinTolerance).length;
  const carbsMatchCount = estimates.filter(isCarbsWithinTolerance).length;
  return [
    ['Mean absolute error, energy', `${formatMeanError(estimates, 'kcal')} kcal`],
    ['Mean absolute error, protein', `${formatMeanError(estimates, 'proteinG')} g`],
    ['Mean absolute error, carbs', `${formatMeanError(estimates, 'carbsG')} g`],
    ['Mean absolute error, fat', `${formatMeanError(estimates, 'fatG')} g`],
    [`Within ${KCAL_TOLERANCE_PERCENT}% of kcal`, formatShare(kcalMatchCount, mealCount)],
    [`Within ${CARBS_TOLERANCE_G} g of carbs`, formatShare(carbsMatchCount, mealCount)],
    ['Latency, median', formatLatency(estimates, 50)],
    ['Latency, 95th percentile', formatLatency(estimates, 95)],
  ];
}

function listFailureLines(results: CaseResult[]): string[] {
  const failures = results.filter((result) => !result.isEstimated);
  const reasons = new Set(failures.map(({ reason }) => reason));
  return [...reasons].map((reason) => {
    const matches = failures.filter((failure) => failure.reason === reason);
    return `${matches.length} failed, first at line ${matches[0]?.lineNumber}: ${reason}`;
  });
}

export function formatReport(model: string, results: CaseResult[]): string {
  const estimates = results.filter((result) => result.isEstimated);
  const rows: Row[] = [
    ['Model', model],
    ['Failures', formatShare(results.length - estimates.length, results.length)],
    ...(estimates.length > 0 ? listAccuracyRows(estimates, results.length) : []),
  ];
  const lines = rows.map(([label, value]) => label.padEnd(LABEL_WIDTH) + value);
  return [...lines, ...listFailureLines(results)].join('\n');
}
