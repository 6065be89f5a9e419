import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Introduction } from '@/components/layout/Introduction';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';

import { DisclaimerDetails } from './DisclaimerDetails';

export function DisclaimerScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('legal.disclaimer')} />}>
      <Introduction title={t('onboarding.disclaimer.title')} text={t('legal.emergency')} />
      <DisclaimerDetails />
    </Screen>
  );
}
