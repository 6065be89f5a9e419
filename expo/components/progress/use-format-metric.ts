import type { Metric } from '@miska/core/progress/progress-day';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '@/components/health/format-duration';
import { useFormatter } from '@/providers/contexts';

/** The returned function formats a stored amount in the user's units, with the unit label. */
export function useFormatMetric(): (amount: number, metric: Metric) => string {
  const { t } = useTranslation();
  const { formatAmount, formatInteger, formatQuantity } = useFormatter();

  return (amount, metric) => {
    switch (metric) {
      case 'kcal':
        return formatAmount(amount, 'kcal');
      case 'proteinG':
      case 'carbsG':
      case 'fatG':
        return formatAmount(amount, 'g');
      case 'waterMl':
        return formatQuantity(amount, 'volume');
      case 'steps':
        return t('progress.stepCount', {
          count: Math.round(amount),
          amount: formatInteger(amount),
        });
      case 'sleepMinutes':
        return formatDuration(t, amount);
    }
  };
}
