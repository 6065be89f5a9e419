import { GOAL_RANGES, type GoalMetric, type GoalTargets } from '@miska/core/profiles/goal';
import { convertFromMetric } from '@miska/core/units/units';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import {
  allowEmpty,
  createNumberFieldSchema,
  createQuantityFieldSchema,
  preserveStoredValue,
} from '@/components/form/number-field-schema';
import type { Formatter } from '@/i18n/formatter';

export type TargetTexts = Record<GoalMetric, string>;

/** A target of 0 means no goal, which the form shows as an empty field. */
function formatTarget(target: number): string {
  return target === 0 ? '' : String(Math.round(target));
}

export function formatTargetTexts(formatter: Formatter, targets: GoalTargets): TargetTexts {
  return {
    kcal: formatTarget(targets.kcal),
    proteinG: formatTarget(targets.proteinG),
    carbsG: formatTarget(targets.carbsG),
    fatG: formatTarget(targets.fatG),
    waterMl: formatTarget(convertFromMetric(targets.waterMl, formatter.getDisplayUnit('volume'))),
    steps: formatTarget(targets.steps),
  };
}

function createTargetSchema(numberSchema: z.ZodType<number, string>): z.ZodType<number, string> {
  return allowEmpty(numberSchema, 0).transform(Math.round);
}

export function createTargetsSchema(
  t: TFunction,
  formatter: Formatter,
  storedTargets: GoalTargets,
): z.ZodType<GoalTargets, TargetTexts> {
  const waterUnit = formatter.getDisplayUnit('volume');
  return z.object({
    kcal: createTargetSchema(createNumberFieldSchema(t, GOAL_RANGES.kcal)),
    proteinG: createTargetSchema(createNumberFieldSchema(t, GOAL_RANGES.proteinG)),
    carbsG: createTargetSchema(createNumberFieldSchema(t, GOAL_RANGES.carbsG)),
    fatG: createTargetSchema(createNumberFieldSchema(t, GOAL_RANGES.fatG)),
    waterMl: preserveStoredValue(
      createTargetSchema(createQuantityFieldSchema(t, GOAL_RANGES.waterMl, waterUnit)),
      formatTargetTexts(formatter, storedTargets).waterMl,
      storedTargets.waterMl,
    ),
    steps: createTargetSchema(createNumberFieldSchema(t, GOAL_RANGES.steps)),
  });
}
