import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { lightColors } from './colors';
import { Text } from './Text';
import { FIXED_SHAPE_MAX_FONT_SCALE, radii } from './tokens';
import { useColors } from './use-colors';

interface AvatarProps {
  name: string;
  color: string;
  isSelected?: boolean;
}

export function Avatar({ name, color, isSelected }: AvatarProps): ReactNode {
  const colors = useColors();
  const [initial] = Array.from(name.toUpperCase());
  return (
    <View aria-hidden style={[styles.outline, isSelected && { borderColor: colors.action }]}>
      <View style={[styles.circle, { backgroundColor: color }]}>
        <Text
          variant="subheading"
          maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
          style={styles.initial}
        >
          {initial}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.full },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  initial: { color: lightColors.onAction },
});
