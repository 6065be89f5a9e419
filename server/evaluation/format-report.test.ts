import { expect, test } from 'vitest';

import { formatReport } from './format-report';

const expected = { kcal: 500, proteinG: 20, carbsG: 50, fatG: 10 };

function buildEstimate(overrides = {}, latencyMs = 100) {
  return { isEstimated: true, expected, estimated: { ...expected, ...overrides }, latencyMs };
}

function buildFailure(lineNumber, reason = 'Timeout.') {
  return { isEstimated: false, lineNumber, reason };
}

test('errors of opposite signs do not cancel', () => {
  const report = formatReport('model', [
    buildEstimate({ kcal: 600 }),
    buildEstimate({ kcal: 450 }),
  ]);

  expect(report).toMatch(/Mean absolute error, energy +75\.0 kcal/);
});

test('the kcal tolerance includes exactly 20%', () => {
  const report = formatReport('model', [
    buildEstimate({ kcal: 600 }),
    buildEstimate({ kcal: 399 }),
  ]);

  expect(report).toMatch(/Within 20% of kcal +50\.0% \(1 of 2\)/);
});

test('the carbs tolerance includes exactly 7.5 g', () => {
  const results = [buildEstimate({ carbsG: 57.5 }), buildEstimate({ carbsG: 42 })];

  expect(formatReport('model', results)).toMatch(/Within 7\.5 g of carbs +50\.0% \(1 of 2\)/);
});

test('a failure counts as outside the tolerance', () => {
  const report = formatReport('model', [buildEstimate(), buildFailure(2)]);

  expect(report).toMatch(/Within 20% of kcal +50\.0% \(1 of 2\)/);
});

test('latency is reported as the median and the 95th percentile', () => {
  const results = [900, 1000, 80].map((latencyMs) => buildEstimate({}, latencyMs));

  expect(formatReport('model', results)).toMatch(/median +900 ms\n.*95th percentile +1000 ms/);
});

test('a report of only failures groups them by reason and has no accuracy', () => {
  const results = [buildFailure(1), buildFailure(2, 'Refusal.'), buildFailure(3)];

  expect(formatReport('model', results).split('\n')).toEqual([
    'Model                           model',
    'Failures                        100.0% (3 of 3)',
    '2 failed, first at line 1: Timeout.',
    '1 failed, first at line 2: Refusal.',
  ]);
});
