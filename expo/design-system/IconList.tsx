import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface IconListProps {
  items: readonly { icon: LucideIcon; text: string }[];
}

export function IconList({ items }: IconListProps): ReactNode {
  return (
    <Column gap="lg">
      {items.map(({ icon, text }) => (
        <Row key={text} gap="md" align="flex-start">
          <Icon icon={icon} color="action" />
          <Text variant="detail">{text}</Text>
        </Row>
      ))}
    </Column>
  );
}
