import Cloud from 'lucide-react-native/icons/cloud';
import Mic from 'lucide-react-native/icons/mic';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Text } from '@/design-system/Text';
import { TopicCard } from '@/design-system/TopicCard';

const TOPICS = [
  { name: 'synced', icon: Cloud },
  { name: 'phone', icon: Smartphone },
  { name: 'ai', icon: Sparkles },
  { name: 'speech', icon: Mic },
  { name: 'family', icon: Users },
] as const;

export function DataStorageScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('legal.storage.title')} />}>
      {TOPICS.map(({ name, icon }) => (
        <TopicCard
          key={name}
          icon={icon}
          title={t(`legal.storage.${name}.title`)}
          subtitle={t(`legal.storage.${name}.subtitle`)}
        >
          <Text variant="detail">{t(`legal.storage.${name}.text`)}</Text>
        </TopicCard>
      ))}
    </Screen>
  );
}
