import {
  type Measurement,
  MEASUREMENT_METRICS,
  type MeasurementMetric,
} from '@miska/core/measurements/measurement';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwipeToDelete } from '@/components/layout/SwipeToDelete';
import { ListRow } from '@/design-system/ListRow';
import { useCalendar } from '@/hooks/calendar';
import { useDeleteMeasurement } from '@/hooks/measurements';
import { NO_BREAK_SPACE } from '@/i18n/formatter';
import { useFormatter } from '@/providers/contexts';

import { formatMetricValue, getUnitLabel } from './metric-display';

const SUBTITLE_METRICS = MEASUREMENT_METRICS.filter((metric) => metric !== 'weightKg');

export function MeasurementRow({ measurement }: { measurement: Measurement }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { today } = useCalendar();
  const { mutate: deleteMeasurement } = useDeleteMeasurement();

  function formatWithUnit(metric: MeasurementMetric): string {
    const valueText = formatMetricValue(formatter, metric, measurement[metric]);
    return [valueText, getUnitLabel(t, formatter, metric)].join(NO_BREAK_SPACE);
  }

  function formatWithName(metric: MeasurementMetric): string {
    return [t(`measurements.metrics.${metric}`), formatWithUnit(metric)].join(NO_BREAK_SPACE);
  }

  const measuredMetrics = SUBTITLE_METRICS.filter((metric) => measurement[metric] !== null);
  const subtitle = measuredMetrics.map(formatWithName).join(' · ');

  return (
    <SwipeToDelete onDelete={() => deleteMeasurement(measurement)}>
      {(rowProps) => (
        <ListRow
          {...rowProps}
          title={formatter.formatDay(measurement.date, today)}
          subtitle={subtitle || undefined}
          value={measurement.weightKg === null ? undefined : formatWithUnit('weightKg')}
          onPress={() => router.navigate(`/measurements/${measurement.id}`)}
        />
      )}
    </SwipeToDelete>
  );
}
