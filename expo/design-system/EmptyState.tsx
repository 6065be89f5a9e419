import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { radii, spacing } from './tokens';
import { useColors } from './use-colors';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  text: string;
  /** The next step, such as a button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <Column gap="lg" style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors.actionSurface }]}>
        <Icon icon={icon} color="action" size="large" />
      </View>
      <Column gap="xs">
        <Text variant="subheading" align="center" role="heading">
          {title}
        </Text>
        <Text variant="detail" color="textSecondary" align="center">
          {text}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.xl },
  badge: { alignSelf: 'center', padding: spacing.lg, borderRadius: radii.full },
});
