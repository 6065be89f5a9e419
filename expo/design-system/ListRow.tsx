import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from './colors';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { spacing } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';
import { useIsCompact } from './use-is-compact';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  titleColor?: ColorName;
  maxTitleLineCount?: number;
  subtitle?: string;
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a row with `onPress`. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  maxTitleLineCount,
  subtitle,
  value,
  leading,
  trailing,
  ...touchableProps
}: ListRowProps): ReactNode {
  const isCompact = useIsCompact();
  const valueText = value !== undefined && (
    <Text variant="label" color="textSecondary">
      {value}
    </Text>
  );
  const content = (
    <>
      {leading}
      <Column flex={1}>
        <Text color={titleColor} numberOfLines={maxTitleLineCount}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {isCompact && valueText}
      </Column>
      {!isCompact && valueText}
    </>
  );

  if (!touchableProps.onPress) {
    return (
      <View style={styles.row}>
        {content}
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      {...touchableProps}
      style={styles.row}
    >
      {content}
      {trailing === undefined ? <Icon icon={ChevronRight} /> : trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
