import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconList } from '@/design-system/IconList';

export function ConsentDetails(): ReactNode {
  const { t } = useTranslation();
  return (
    <IconList
      items={[
        { icon: Send, text: t('ai.consent.estimates') },
        { icon: MessageCircle, text: t('ai.consent.coach') },
        { icon: EyeOff, text: t('ai.consent.privacy') },
        { icon: Settings, text: t('ai.consent.withdrawal') },
      ]}
    />
  );
}
