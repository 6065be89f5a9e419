import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalDocument } from './LegalDocument';

export function TermsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <LegalDocument
      title={t('common.terms')}
      icon={FileText}
      summary={t('legal.terms.summary')}
      sections={t('legal.terms.sections', { returnObjects: true })}
    />
  );
}
