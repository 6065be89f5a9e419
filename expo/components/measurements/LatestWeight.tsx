import type { WeighIn } from '@miska/core/measurements/measurement';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { spacing } from '@/design-system/tokens';
import { useRecentWeighIns } from '@/hooks/measurements';
import { useActiveProfile, useFormatter } from '@/providers/contexts';

function WeightChange({ latest, previous }: { latest: WeighIn; previous: WeighIn }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatQuantity, formatQuantityValue } = useFormatter();
  const differenceKg = Math.abs(latest.weightKg - previous.weightKg);
  const sign = latest.weightKg > previous.weightKg ? '+' : '−';
  const change = `${sign}${formatQuantity(differenceKg, 'weight')}`;
  const date = formatDate(previous.date, 'dayMonthYear');
  const isUnchanged = formatQuantityValue(differenceKg, 'weight') === '0';

  return (
    <Text variant="detail" color="textSecondary" align="center">
      {isUnchanged
        ? t('measurements.noWeightChange', { date })
        : t('measurements.weightChange', { change, date })}
    </Text>
  );
}

export function LatestWeight(): ReactNode {
  const { t } = useTranslation();
  const { formatQuantityValue, getDisplayUnit } = useFormatter();
  const [latest, previous] = useRecentWeighIns(useActiveProfile().id, 2);

  if (!latest) {
    return null;
  }
  return (
    <Column accessible gap="xs" style={styles.container}>
      <Text variant="captionStrong" color="textSecondary" align="center">
        {t('measurements.latestWeight')}
      </Text>
      <Text variant="hero" align="center">
        {formatQuantityValue(latest.weightKg, 'weight')}{' '}
        <Text variant="heading" color="textSecondary" style={styles.unit}>
          {t(`units.${getDisplayUnit('weight')}`)}
        </Text>
      </Text>
      {previous && <WeightChange latest={latest} previous={previous} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.md, paddingBottom: spacing.xl },
  unit: { letterSpacing: 0 },
});
