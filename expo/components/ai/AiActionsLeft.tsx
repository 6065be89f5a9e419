import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/design-system/Icon';
import { Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { useRemainingAiActionCount } from '@/hooks/account';

export function AiActionsLeft(): ReactNode {
  const { t } = useTranslation();
  const count = useRemainingAiActionCount();
  return (
    <Row gap="xs" justify="center">
      <Icon icon={Sparkles} color="ai" size="small" />
      <Text variant="caption" color="ai">
        {t('ai.actionsLeft', { count })}
      </Text>
    </Row>
  );
}
