import { calculateGoalProgress } from '@miska/core/progress/goal-progress';
import { WATER_SERVING_ML } from '@miska/core/water/water-entry';
import Droplet from 'lucide-react-native/icons/droplet';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/design-system/Button';
import { Card } from '@/design-system/Card';
import { Icon } from '@/design-system/Icon';
import { IconButton } from '@/design-system/IconButton';
import { Row } from '@/design-system/Layout';
import { ProgressBar } from '@/design-system/ProgressBar';
import { Text } from '@/design-system/Text';
import { usePreference } from '@/hooks/preferences';
import { NO_BREAK_SPACE } from '@/i18n/formatter';
import { useFormatter } from '@/providers/contexts';

import { useLogWater } from './use-log-water';
import { WaterAmountDialog } from './WaterAmountDialog';

interface WaterCardProps {
  waterMl: number;
  targetMl: number;
}

export function WaterCard({ waterMl, targetMl }: WaterCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, formatQuantityValue, getDisplayUnit } = useFormatter();
  const servingMl = WATER_SERVING_ML[usePreference('units')];
  const logWater = useLogWater();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const progress = calculateGoalProgress(waterMl, targetMl);
  const suffix = progress
    ? `/ ${formatQuantity(targetMl, 'volume')}`
    : t(`units.${getDisplayUnit('volume')}`);
  const servingLabel = `+${formatQuantity(servingMl, 'volume')}`;

  return (
    <Card>
      <Row accessible gap="sm" justify="space-between" canWrap>
        <Row gap="sm">
          <Icon icon={Droplet} color="water" />
          <Text variant="subheading">{t('water.title')}</Text>
        </Row>
        <Text variant="metric">
          {formatQuantityValue(waterMl, 'volume')}{' '}
          <Text variant="detail" color="textSecondary">
            {suffix.replaceAll(' ', NO_BREAK_SPACE)}
          </Text>
        </Text>
      </Row>
      {progress && <ProgressBar ratio={progress.ratio} color="water" />}
      <Row gap="sm">
        <Button
          label={servingLabel}
          accessibilityLabel={t('water.addServing', { amount: servingLabel })}
          variant="secondary"
          onPress={() => logWater(servingMl)}
          style={styles.servingButton}
        />
        <IconButton
          icon={PencilLine}
          label={t('water.customAmount')}
          color="action"
          background="page"
          onPress={() => setIsDialogVisible(true)}
        />
      </Row>
      {isDialogVisible && <WaterAmountDialog onClose={() => setIsDialogVisible(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  servingButton: { flex: 1 },
});
