import {
  calculateGoalProgress,
  getCalorieBand,
  type GoalProgress,
} from '@miska/core/progress/goal-progress';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/design-system/Layout';
import { ProgressRing } from '@/design-system/ProgressRing';
import { Text } from '@/design-system/Text';
import { FIXED_SHAPE_MAX_FONT_SCALE } from '@/design-system/tokens';
import { useIsCompact } from '@/design-system/use-is-compact';
import { useFormatter } from '@/providers/contexts';

interface FigureProps {
  caption: 'eaten' | 'goal' | 'left' | 'over';
  kcal: number;
  variant: 'hero' | 'display' | 'heading' | 'subheading';
}

function Figure({ caption, kcal, variant }: FigureProps): ReactNode {
  const { t } = useTranslation();
  const { formatInteger } = useFormatter();
  return (
    <Column align="center">
      <Text
        variant="captionStrong"
        color="textSecondary"
        maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
      >
        {t(`today.calories.${caption}`)}
      </Text>
      <Text variant={variant} maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
        {formatInteger(kcal)}
      </Text>
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
      >
        {t('units.kcal')}
      </Text>
    </Column>
  );
}

function getCenterFigure(
  eatenKcal: number,
  progress: GoalProgress | null,
): Omit<FigureProps, 'variant'> {
  if (!progress) {
    return { caption: 'eaten', kcal: eatenKcal };
  }
  return { caption: progress.remaining < 0 ? 'over' : 'left', kcal: Math.abs(progress.remaining) };
}

interface CalorieRingProps {
  eatenKcal: number;
  targetKcal: number;
}

export function CalorieRing({ eatenKcal, targetKcal }: CalorieRingProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const isCompact = useIsCompact();
  // Rounding first makes the displayed eaten and remaining amounts add up to the goal.
  const progress = calculateGoalProgress(Math.round(eatenKcal), targetKcal);
  const ratio = progress?.ratio ?? 0;
  const center = getCenterFigure(eatenKcal, progress);
  const eaten = { caption: 'eaten', kcal: eatenKcal } as const;
  const goal = { caption: 'goal', kcal: targetKcal } as const;
  const sideVariant = isCompact ? 'subheading' : 'heading';
  const label = (progress ? [eaten, goal, center] : [center])
    .map(({ caption, kcal }) => `${t(`today.calories.${caption}`)} ${formatAmount(kcal, 'kcal')}`)
    .join(', ');

  return (
    <Row accessible role="img" aria-label={label}>
      <Column flex={1}>{progress && <Figure {...eaten} variant={sideVariant} />}</Column>
      <ProgressRing
        size={isCompact ? 156 : 188}
        strokeWidth={14}
        ratio={ratio}
        color={getCalorieBand(ratio)}
      >
        <Figure {...center} variant={isCompact ? 'display' : 'hero'} />
      </ProgressRing>
      <Column flex={1}>{progress && <Figure {...goal} variant={sideVariant} />}</Column>
    </Row>
  );
}
