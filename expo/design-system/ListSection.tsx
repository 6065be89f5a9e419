import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from './Layout';
import { Text } from './Text';
import { radii, spacing } from './tokens';
import { useColors } from './use-colors';

interface ListSectionProps {
  title?: string;
  /** Shown opposite `title`, such as a total. */
  detail?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function ListSection({ title, detail, footnote, children }: ListSectionProps): ReactNode {
  const colors = useColors();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Column gap="sm">
      {title !== undefined && (
        <Row gap="sm" justify="space-between" style={styles.inset}>
          <Text variant="label" color="textSecondary" role="heading">
            {title}
          </Text>
          <Text variant="detail" color="textSecondary">
            {detail}
          </Text>
        </Row>
      )}
      <View style={[styles.card, { backgroundColor: colors.card }]}>
        {rows.map((row, index) => (
          <View key={row.key}>
            {index > 0 && <View style={[styles.divider, { backgroundColor: colors.track }]} />}
            {row}
          </View>
        ))}
      </View>
      {footnote !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.inset}>
          {footnote}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.lg },
  card: { borderRadius: radii.card, overflow: 'hidden' },
  divider: { height: 1, marginLeft: spacing.lg },
});
