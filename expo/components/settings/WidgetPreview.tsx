import Droplet from 'lucide-react-native/icons/droplet';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/design-system/Card';
import { Icon } from '@/design-system/Icon';
import { Column, Row } from '@/design-system/Layout';
import { ProgressRing } from '@/design-system/ProgressRing';
import { Text } from '@/design-system/Text';

/** Each `ratio` is for illustration only. */
const WIDGETS = [
  { kind: 'progress', icon: Flame, color: 'withinGoal', ratio: 0.7 },
  { kind: 'water', icon: Droplet, color: 'water', ratio: 0.45 },
] as const;

export function WidgetPreview(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card gap="lg">
      {WIDGETS.map(({ kind, icon, color, ratio }) => (
        <Row key={kind} gap="lg">
          <ProgressRing size={64} strokeWidth={7} ratio={ratio} color={color}>
            <Icon icon={icon} color={color} size="large" />
          </ProgressRing>
          <Column flex={1}>
            <Text variant="subheading">{t(`widgets.kinds.${kind}.name`)}</Text>
            <Text variant="detail" color="textSecondary">
              {t(`widgets.kinds.${kind}.text`)}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
