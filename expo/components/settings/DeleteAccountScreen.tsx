import Cloud from 'lucide-react-native/icons/cloud';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Introduction } from '@/components/layout/Introduction';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/design-system/Button';
import { Callout } from '@/design-system/Callout';
import { Card } from '@/design-system/Card';
import { IconList } from '@/design-system/IconList';
import { ListSection } from '@/design-system/ListSection';
import { usePlan } from '@/hooks/account';
import { useIsConnected } from '@/hooks/network';

import { DeleteAccountDialog } from './DeleteAccountDialog';
import { LinkRow } from './LinkRow';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const plan = usePlan();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <Screen
        header={<ScreenHeader title={t('settings.deleteAccount.title')} />}
        footer={
          <Button
            label={t('settings.deleteAccount.proceed')}
            variant="danger"
            isDisabled={!isConnected}
            onPress={() => setIsDialogOpen(true)}
          />
        }
      >
        <Introduction
          title={t('settings.deleteAccount.heading')}
          text={t('settings.deleteAccount.text')}
        />
        {!isConnected && (
          <Callout icon={WifiOff} tone="danger" text={t('settings.deleteAccount.noConnection')} />
        )}
        {plan === 'pro' && (
          <Callout icon={CreditCard} text={t('settings.deleteAccount.subscription')} />
        )}
        <Card>
          <IconList
            items={[
              { icon: Cloud, text: t('settings.deleteAccount.effects.server') },
              { icon: Smartphone, text: t('settings.deleteAccount.effects.phone') },
              { icon: Users, text: t('settings.deleteAccount.effects.otherPhones') },
            ]}
          />
        </Card>
        <ListSection>
          <LinkRow icon={Share} title={t('settings.deleteAccount.exportFirst')} href="/export" />
        </ListSection>
      </Screen>
      {isDialogOpen && <DeleteAccountDialog onCancel={() => setIsDialogOpen(false)} />}
    </>
  );
}
