import { zodResolver } from '@hookform/resolvers/zod';
import { localDateSchema } from '@miska/core/calendar/local-date';
import {
  hasMeasuredValue,
  MEASUREMENT_RANGES,
  type MeasurementData,
  type MeasurementMetric,
} from '@miska/core/measurements/measurement';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  allowEmpty,
  createNumberFieldSchema,
  createQuantityFieldSchema,
  preserveStoredValue,
} from '@/components/form/number-field-schema';
import { useFormatter } from '@/providers/contexts';

import { formatMetricValue, METRIC_QUANTITIES } from './metric-display';

type MeasurementTexts = Record<keyof MeasurementData, string>;

export function useMeasurementForm(
  initialData: MeasurementData,
): UseFormReturn<MeasurementTexts, unknown, MeasurementData> {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function getInitialText(metric: MeasurementMetric): string {
    return formatMetricValue(formatter, metric, initialData[metric]);
  }

  function createMetricSchema(metric: MeasurementMetric): z.ZodType<number | null, string> {
    const range = MEASUREMENT_RANGES[metric];
    const quantity = METRIC_QUANTITIES[metric];
    const numberSchema = quantity
      ? createQuantityFieldSchema(t, range, formatter.getDisplayUnit(quantity))
      : createNumberFieldSchema(t, range);
    const optionalSchema = allowEmpty(numberSchema, null);
    return preserveStoredValue(optionalSchema, getInitialText(metric), initialData[metric]);
  }

  const schema = z
    .object({
      date: localDateSchema,
      weightKg: createMetricSchema('weightKg'),
      bodyFatPct: createMetricSchema('bodyFatPct'),
      waistCm: createMetricSchema('waistCm'),
      hipsCm: createMetricSchema('hipsCm'),
      chestCm: createMetricSchema('chestCm'),
    })
    .refine(hasMeasuredValue, { path: ['weightKg'], error: t('measurements.valueRequired') });

  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      date: initialData.date,
      weightKg: getInitialText('weightKg'),
      bodyFatPct: getInitialText('bodyFatPct'),
      waistCm: getInitialText('waistCm'),
      hipsCm: getInitialText('hipsCm'),
      chestCm: getInitialText('chestCm'),
    },
  });
}
