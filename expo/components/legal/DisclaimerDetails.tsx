import Leaf from 'lucide-react-native/icons/leaf';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/design-system/Card';
import { IconList } from '@/design-system/IconList';

export function DisclaimerDetails(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <IconList
        items={[
          { icon: Leaf, text: t('onboarding.disclaimer.notMedical') },
          { icon: Sparkles, text: t('onboarding.disclaimer.estimates') },
          { icon: Stethoscope, text: t('onboarding.disclaimer.professional') },
        ]}
      />
    </Card>
  );
}
