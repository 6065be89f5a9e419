import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import Leaf from 'lucide-react-native/icons/leaf';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection } from '@/design-system/ListSection';

import { APP_VERSION } from './app-version';
import { LinkRow } from './LinkRow';

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListSection title={t('common.appName')}>
      <LinkRow icon={Leaf} title={t('legal.disclaimer')} href="/disclaimer" />
      <LinkRow icon={ShieldCheck} title={t('common.privacy')} href="/privacy" />
      <LinkRow icon={FileText} title={t('common.terms')} href="/terms" />
      <LinkRow
        icon={Info}
        title={t('settings.about.title')}
        subtitle={t('settings.about.version', { version: APP_VERSION })}
        href="/about"
      />
    </ListSection>
  );
}
