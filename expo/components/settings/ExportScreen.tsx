import CloudDownload from 'lucide-react-native/icons/cloud-download';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Introduction } from '@/components/layout/Introduction';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Callout } from '@/design-system/Callout';
import { Card } from '@/design-system/Card';
import { IconList } from '@/design-system/IconList';
import { useLastSyncedAt } from '@/hooks/sync';

import { ExportFooter } from './ExportFooter';

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const hasCompletedPull = useLastSyncedAt() !== null;

  return (
    <Screen header={<ScreenHeader title={t('settings.export.title')} />} footer={<ExportFooter />}>
      <Introduction title={t('settings.export.heading')} text={t('settings.export.text')} />
      {!hasCompletedPull && (
        <Callout icon={CloudDownload} tone="danger" text={t('settings.export.incomplete')} />
      )}
      <Card>
        <IconList
          items={[
            { icon: Users, text: t('settings.export.contents.profiles') },
            { icon: Utensils, text: t('settings.export.contents.meals') },
            { icon: MessageCircle, text: t('settings.export.contents.coach') },
            { icon: HeartPulse, text: t('settings.export.contents.health') },
          ]}
        />
      </Card>
      <Callout icon={Info} text={t('settings.export.note')} />
    </Screen>
  );
}
