import { type Macro, MACROS } from '@miska/core/meals/nutrients';
import { calculateGoalProgress } from '@miska/core/progress/goal-progress';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { ColorName } from '@/design-system/colors';
import { Column, Row } from '@/design-system/Layout';
import { ProgressBar } from '@/design-system/ProgressBar';
import { Text } from '@/design-system/Text';
import { useFormatter } from '@/providers/contexts';

export const MACRO_COLORS: Record<Macro, ColorName> = {
  proteinG: 'protein',
  carbsG: 'carbs',
  fatG: 'fat',
};

const MIN_BAR_WIDTH = 72;

interface MacroBarsProps {
  amounts: Record<Macro, number>;
  targets: Record<Macro, number>;
}

export function MacroBars({ amounts, targets }: MacroBarsProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatInteger } = useFormatter();
  const { fontScale } = useWindowDimensions();

  return (
    <Row gap="md" align="flex-start" canWrap>
      {MACROS.map((macro) => {
        const progress = calculateGoalProgress(amounts[macro], targets[macro]);
        return (
          <Column
            key={macro}
            accessible
            flex={1}
            gap="xs"
            style={{ minWidth: MIN_BAR_WIDTH * fontScale }}
          >
            <Text variant="captionStrong" color="textSecondary">
              {t(`meal.macros.${macro}`)}
            </Text>
            <ProgressBar ratio={progress?.ratio ?? 0} color={MACRO_COLORS[macro]} />
            <Text variant="caption" color="textSecondary">
              <Text variant="label">{formatInteger(amounts[macro])}</Text>
              {progress ? ` / ${formatAmount(targets[macro], 'g')}` : ` ${t('units.g')}`}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}
