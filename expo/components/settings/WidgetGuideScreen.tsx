import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Callout } from '@/design-system/Callout';
import { Column, Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { TopicCard } from '@/design-system/TopicCard';

import { WidgetPreview } from './WidgetPreview';

const SURFACES = [
  { name: 'lockScreen', icon: Lock },
  { name: 'homeScreen', icon: LayoutGrid },
  { name: 'watchFace', icon: Watch },
] as const;

const STEPS = ['open', 'edit', 'choose'] as const;

export function WidgetGuideScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('widgets.title')} />}>
      <WidgetPreview />
      {SURFACES.map(({ name, icon }) => (
        <TopicCard
          key={name}
          icon={icon}
          title={t(`widgets.${name}.title`)}
          subtitle={t(`widgets.${name}.requirement`)}
        >
          {STEPS.map((step, index) => (
            <Row key={step} gap="md" align="baseline" accessible>
              <Text variant="label" color="action">
                {index + 1}
              </Text>
              <Column flex={1}>
                <Text variant="detail">{t(`widgets.${name}.${step}`)}</Text>
              </Column>
            </Row>
          ))}
        </TopicCard>
      ))}
      <Callout icon={Info} text={t('widgets.note')} />
    </Screen>
  );
}
