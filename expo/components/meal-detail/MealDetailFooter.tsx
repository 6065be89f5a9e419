import type { Meal } from '@miska/core/meals/meal';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDoubleTapGuard } from '@/components/form/use-double-tap-guard';
import { useRefocusTapGuard } from '@/components/form/use-refocus-tap-guard';
import { navigateBack } from '@/components/layout/navigate-back';
import { Button } from '@/design-system/Button';
import { Row } from '@/design-system/Layout';
import { useCalendar } from '@/hooks/calendar';
import { useLogMealCopy } from '@/hooks/meals';

export function MealDetailFooter({ meal }: { meal: Meal }): ReactNode {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const { mutate: logCopy, isPending, isSuccess } = useLogMealCopy();
  const logAgain = useDoubleTapGuard((original: Meal) =>
    logCopy({ original, date: today }, { onSuccess: navigateBack }),
  );
  const handleLogAgain = useRefocusTapGuard(() => logAgain(meal));
  const handleEdit = useRefocusTapGuard(() => router.navigate(`/meals/${meal.id}/edit`));
  return (
    <Row gap="sm" canWrap>
      <Button
        label={t('mealDetail.logAgain')}
        variant="secondary"
        isDisabled={isPending || isSuccess}
        onPress={handleLogAgain}
        style={styles.button}
      />
      <Button label={t('common.edit')} onPress={handleEdit} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '45%' },
});
