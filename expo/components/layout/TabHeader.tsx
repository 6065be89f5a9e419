import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { FIXED_SHAPE_MAX_FONT_SCALE, spacing } from '@/design-system/tokens';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, subtitle, trailing }: TabHeaderProps): ReactNode {
  return (
    <Row gap="sm" style={styles.header}>
      <Column flex={1}>
        <Text variant="title" role="heading" maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
