import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Callout } from '@/design-system/Callout';
import { Card } from '@/design-system/Card';
import { Column } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';

interface LegalDocumentProps {
  title: string;
  icon: LucideIcon;
  summary: string;
  sections: Record<string, { title: string; text: string }>;
}

export function LegalDocument({ title, icon, summary, sections }: LegalDocumentProps): ReactNode {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <Callout icon={icon} text={summary} />
      <Card gap="xl">
        {Object.entries(sections).map(([name, section]) => (
          <Column key={name} gap="xs">
            <Text variant="subheading" role="heading">
              {section.title}
            </Text>
            <Text variant="detail" color="textSecondary" selectable>
              {section.text}
            </Text>
          </Column>
        ))}
      </Card>
    </Screen>
  );
}
