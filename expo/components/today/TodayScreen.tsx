import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { FrequentMealChips } from '@/components/frequent-meals/FrequentMealChips';
import { HealthCard } from '@/components/health/HealthCard';
import { Screen } from '@/components/layout/Screen';
import { MacroBars } from '@/components/meals/MacroBars';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { WaterCard } from '@/components/water/WaterCard';
import { Button } from '@/design-system/Button';
import { Column } from '@/design-system/Layout';
import { FLOATING_SHADOW, radii, spacing } from '@/design-system/tokens';
import { useCalendar } from '@/hooks/calendar';
import { useDailySummary } from '@/hooks/daily-summaries';
import { useActiveProfile } from '@/providers/contexts';

import { CalorieRing } from './CalorieRing';
import { DayHeading } from './DayHeading';
import { DraftList } from './DraftList';
import { MealsByType } from './MealsByType';
import { ProfileSwitcher } from './ProfileSwitcher';
import { WeekStrip } from './WeekStrip';

const FLOATING_BUTTON_HEIGHT = 56;

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useActiveProfile();
  const { selectedDate } = useCalendar();
  const summary = useDailySummary(profile.id, selectedDate);

  return (
    <Column flex={1}>
      <Screen header={<ProfileSwitcher />}>
        <Column>
          <DayHeading />
          <WeekStrip />
        </Column>
        <SyncNotice />
        <DraftList />
        <CalorieRing eatenKcal={summary.kcal} targetKcal={summary.targets.kcal} />
        <MacroBars amounts={summary} targets={summary.targets} />
        <FrequentMealChips />
        <WaterCard waterMl={summary.waterMl} targetMl={summary.targets.waterMl} />
        <HealthCard />
        <MealsByType />
        <View style={styles.floatingButtonSpace} />
      </Screen>
      <Button
        label={t('today.logMeal')}
        icon={Plus}
        onPress={() => router.navigate('/log-meal')}
        style={styles.floatingButton}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  floatingButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    minHeight: FLOATING_BUTTON_HEIGHT,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.full,
    boxShadow: FLOATING_SHADOW,
  },
  floatingButtonSpace: { height: FLOATING_BUTTON_HEIGHT },
});
