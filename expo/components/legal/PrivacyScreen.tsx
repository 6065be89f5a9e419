import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalDocument } from './LegalDocument';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <LegalDocument
      title={t('common.privacy')}
      icon={ShieldCheck}
      summary={t('legal.privacy.summary')}
      sections={t('legal.privacy.sections', { returnObjects: true })}
    />
  );
}
