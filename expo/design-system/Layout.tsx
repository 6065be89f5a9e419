import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type SpacingName } from './tokens';

export interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap, align, justify, flex, style, ...props }: ColumnProps): ReactNode {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify, flex };
  return <View {...props} style={[layout, style]} />;
}

interface RowProps extends ColumnProps {
  canWrap?: boolean;
}

export function Row({ align = 'center', canWrap, style, ...props }: RowProps): ReactNode {
  return <Column {...props} align={align} style={[styles.row, canWrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
