import Calculator from 'lucide-react-native/icons/calculator';
import Flame from 'lucide-react-native/icons/flame';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Introduction } from '@/components/layout/Introduction';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { Card } from '@/design-system/Card';
import { IconList } from '@/design-system/IconList';
import { Text } from '@/design-system/Text';

import { APP_VERSION } from './app-version';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.about.title')} />}>
      <Introduction
        hasLogo
        title={t('common.appName')}
        text={t('settings.about.version', { version: APP_VERSION })}
      />
      <Card gap="lg">
        <Text variant="subheading" role="heading">
          {t('settings.about.calculations')}
        </Text>
        <IconList
          items={[
            { icon: Sparkles, text: t('settings.about.estimates') },
            { icon: Calculator, text: t('settings.about.goals') },
            { icon: Flame, text: t('settings.about.remaining') },
            { icon: TrendingUp, text: t('settings.about.averages') },
          ]}
        />
      </Card>
      <LegalLinks />
    </Screen>
  );
}
