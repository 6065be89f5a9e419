import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { radii, spacing } from './tokens';
import { useColors } from './use-colors';

interface CalloutProps {
  icon: LucideIcon;
  text: string;
  tone?: 'action' | 'ai' | 'danger';
  /** Buttons under the text. */
  children?: ReactNode;
}

export function Callout({ icon, text, tone = 'action', children }: CalloutProps): ReactNode {
  const colors = useColors();
  return (
    <Column gap="sm" style={[styles.callout, { backgroundColor: colors[`${tone}Surface`] }]}>
      <Row gap="md" align="flex-start">
        <Icon icon={icon} color={tone} />
        <Text variant="detail" color={tone} role={tone === 'danger' ? 'alert' : undefined}>
          {text}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  callout: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
});
