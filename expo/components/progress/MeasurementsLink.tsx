import { router } from 'expo-router';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/design-system/IconTile';
import { ListRow } from '@/design-system/ListRow';
import { ListSection } from '@/design-system/ListSection';

export function MeasurementsLink(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListSection>
      <ListRow
        title={t('progress.measurements')}
        subtitle={t('progress.measurementsDetail')}
        leading={<IconTile icon={Ruler} />}
        onPress={() => router.navigate('/measurements')}
      />
    </ListSection>
  );
}
