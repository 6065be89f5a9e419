import { router } from 'expo-router';
import Database from 'lucide-react-native/icons/database';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { LocaleControls } from '@/components/form/LocaleControls';
import { HealthSettingsRow } from '@/components/health/HealthSettingsRow';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { SyncStatusRow } from '@/components/sync/SyncStatusRow';
import { Button } from '@/design-system/Button';
import { Column } from '@/design-system/Layout';
import { ListSection } from '@/design-system/ListSection';
import { useSetPreferences } from '@/hooks/preferences';

import { AboutSection } from './AboutSection';
import { AiConsentSection } from './AiConsentSection';
import { FamilySection } from './FamilySection';
import { LinkRow } from './LinkRow';
import { SignOutButton } from './SignOutButton';
import { useAccountEmail } from './use-account-email';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const setPreferences = useSetPreferences();
  const email = useAccountEmail();
  const hasWidgets = Platform.OS !== 'android';

  return (
    <Screen header={<TabHeader title={t('settings.title')} subtitle={email} />}>
      <Column gap="xl">
        <FamilySection />
        <LocaleControls onChange={setPreferences} />
        <AiConsentSection />
        <ListSection title={t('settings.sections.devices')}>
          <HealthSettingsRow />
          {hasWidgets && <LinkRow icon={LayoutGrid} title={t('widgets.title')} href="/widgets" />}
        </ListSection>
        <ListSection title={t('settings.sections.data')}>
          <SyncStatusRow />
          <LinkRow icon={Database} title={t('legal.storage.title')} href="/data-storage" />
          <LinkRow icon={Share} title={t('settings.export.title')} href="/export" />
        </ListSection>
        <AboutSection />
        <Column gap="sm">
          <SignOutButton variant="secondary" />
          <Button
            label={t('settings.deleteAccount.action')}
            variant="plainDanger"
            onPress={() => router.navigate('/delete-account')}
          />
        </Column>
      </Column>
    </Screen>
  );
}
