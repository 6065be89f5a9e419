import { router } from 'expo-router';
import Droplet from 'lucide-react-native/icons/droplet';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MacroBars } from '@/components/meals/MacroBars';
import { WaterAmountDialog } from '@/components/water/WaterAmountDialog';
import { Card } from '@/design-system/Card';
import { Chip } from '@/design-system/Chip';
import { Icon } from '@/design-system/Icon';
import { Column, Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { useCalendar } from '@/hooks/calendar';
import { useDailySummary } from '@/hooks/daily-summaries';
import { useActiveProfile, useFormatter } from '@/providers/contexts';

function AddEntryChips(): ReactNode {
  const { t } = useTranslation();
  const [isAddingWater, setIsAddingWater] = useState(false);
  return (
    <Row gap="sm">
      <Chip
        icon={Plus}
        label={t('history.meal')}
        accessibilityLabel={t('history.addMeal')}
        onPress={() => router.navigate('/log-meal')}
      />
      <Chip
        icon={Plus}
        label={t('water.title')}
        accessibilityLabel={t('history.addWater')}
        onPress={() => setIsAddingWater(true)}
      />
      {isAddingWater && <WaterAmountDialog onClose={() => setIsAddingWater(false)} />}
    </Row>
  );
}

export function DayTotals(): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDay, formatInteger, formatQuantity } = useFormatter();
  const { today, selectedDate } = useCalendar();
  const summary = useDailySummary(useActiveProfile().id, selectedDate);
  const { targets } = summary;
  const waterText = formatQuantity(summary.waterMl, 'volume');

  return (
    <Column gap="xs">
      <Row justify="space-between" canWrap>
        <Text variant="heading" role="heading">
          {formatDay(selectedDate, today)}
        </Text>
        <AddEntryChips />
      </Row>
      <Card>
        <Row gap="sm" justify="space-between" canWrap>
          <Text variant="metric">
            {formatInteger(summary.kcal)}{' '}
            <Text variant="detail" color="textSecondary">
              {targets.kcal > 0 ? `/ ${formatAmount(targets.kcal, 'kcal')}` : t('units.kcal')}
            </Text>
          </Text>
          <Row gap="xs" accessible aria-label={t('history.waterAmount', { amount: waterText })}>
            <Icon icon={Droplet} color="water" size="small" />
            <Text variant="label">{waterText}</Text>
          </Row>
        </Row>
        <MacroBars amounts={summary} targets={targets} />
      </Card>
    </Column>
  );
}
