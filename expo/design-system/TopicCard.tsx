import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Card } from './Card';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface TopicCardProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** One topic of an explanatory page. */
export function TopicCard({ icon, title, subtitle, children }: TopicCardProps): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} />
        <Column flex={1}>
          <Text variant="subheading" role="heading">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
