import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefocusTapGuard } from '@/components/form/use-refocus-tap-guard';
import { ScreenFrame } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/design-system/Button';
import { CardList } from '@/design-system/CardList';
import { EmptyState } from '@/design-system/EmptyState';
import { spacing } from '@/design-system/tokens';
import { useRecentMeasurements } from '@/hooks/measurements';
import { useActiveProfile } from '@/providers/contexts';

import { LatestWeight } from './LatestWeight';
import { MeasurementRow } from './MeasurementRow';

const PAGE_SIZE = 50;

export function MeasurementsScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const profile = useActiveProfile();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const measurements = useRecentMeasurements(profile.id, limit);
  const openNewMeasurement = useRefocusTapGuard(() => router.navigate('/measurements/new'));

  function loadNextPage(): void {
    if (measurements.length === limit) {
      setLimit(limit + PAGE_SIZE);
    }
  }

  return (
    <ScreenFrame header={<ScreenHeader title={t('measurements.title')} subtitle={profile.name} />}>
      <CardList
        items={measurements}
        renderRow={(measurement) => <MeasurementRow measurement={measurement} />}
        header={<LatestWeight />}
        emptyState={
          <EmptyState
            icon={Ruler}
            title={t('measurements.empty.title')}
            text={t('measurements.empty.text')}
          />
        }
        onEndReached={loadNextPage}
      />
      <Button
        label={t('measurements.add')}
        icon={Plus}
        onPress={openNewMeasurement}
        style={[styles.addButton, { marginBottom: spacing.md + insets.bottom }]}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  addButton: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
