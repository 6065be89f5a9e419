import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system/Button';
import { Row } from '@/design-system/Layout';

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row justify="center" canWrap>
      <Button
        label={t('common.privacy')}
        variant="plain"
        onPress={() => router.navigate('/privacy')}
      />
      <Button label={t('common.terms')} variant="plain" onPress={() => router.navigate('/terms')} />
    </Row>
  );
}
