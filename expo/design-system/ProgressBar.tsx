import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { ColorName } from './colors';
import { durationsMs, radii } from './tokens';
import { useColors } from './use-colors';

interface ProgressBarProps {
  /** 1 fills the bar. */
  ratio: number;
  color: ColorName;
}

/** Decorative: the text beside it carries the values. */
export function ProgressBar({ ratio, color }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const width = `${Math.min(ratio, 1) * 100}%` as const;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(width, { duration: durationsMs.long }),
  }));
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.track }]}>
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.full },
});
