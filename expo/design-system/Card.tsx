import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, type ColumnProps } from './Layout';
import { radii, spacing } from './tokens';
import { useColors } from './use-colors';

export function Card({ gap = 'md', style, ...props }: ColumnProps): ReactNode {
  const colors = useColors();
  return (
    <Column {...props} gap={gap} style={[styles.card, { backgroundColor: colors.card }, style]} />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card },
});
