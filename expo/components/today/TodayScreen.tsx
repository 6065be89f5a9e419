import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { FrequentMealChips } from '@/components/frequent-meals/FrequentMealChips';
import { HealthCard } from '@/components/health/HealthCard';
import { Screen } from '@/components/layout/Screen';
import { MacroBars } from '@/components/meals/MacroBars';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { WaterCard } from '@/components/water/WaterCard';
import { Column } from '@/design-system/Layout';
import { useCalendar } from '@/hooks/calendar';
import { useDailySummary } from '@/hooks/daily-summaries';
import { useActiveProfile, useSession } from '@/providers/contexts';

import { CalorieRing } from './CalorieRing';
import { DayHeading } from './DayHeading';
import { DraftList } from './DraftList';
import { LOG_MEAL_BUTTON_HEIGHT, LogMealButton } from './LogMealButton';
import { MealsByType } from './MealsByType';
import { ProfileSwitcher } from './ProfileSwitcher';
import { WeekStrip } from './WeekStrip';

export function TodayScreen(): ReactNode {
  const { calendarStore } = useSession();
  const profile = useActiveProfile();
  const { selectedDate } = useCalendar();
  const summary = useDailySummary(profile.id, selectedDate);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  // The store also reports a selection of the same day, as when Progress or a widget opens today.
  useEffect(() => {
    return calendarStore.subscribe(() => scrollRef.current?.scrollTo({ y: 0, animated: false }));
  }, [calendarStore]);

  return (
    <Column flex={1}>
      <Screen header={<ProfileSwitcher />} scrollRef={scrollRef}>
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
      <LogMealButton />
    </Column>
  );
}

const styles = StyleSheet.create({
  floatingButtonSpace: { height: LOG_MEAL_BUTTON_HEIGHT },
});
