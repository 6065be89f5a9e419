import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import type { ColorName } from './colors';
import { durationsMs } from './tokens';
import { useColors } from './use-colors';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface RingGeometry {
  size: number;
  strokeWidth: number;
}

interface ArcProps extends RingGeometry {
  /** From 0 to 1. */
  fraction: number;
  stroke: string;
}

function Arc({ size, strokeWidth, fraction, stroke }: ArcProps): ReactNode {
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  // withTiming jumps to its end value under Reduce Motion.
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(circumference * (1 - fraction), { duration: durationsMs.long }),
  }));
  return (
    <AnimatedCircle
      cx={size / 2}
      cy={size / 2}
      r={radius}
      fill="none"
      stroke={fraction > 0 ? stroke : 'none'}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeDasharray={[circumference, circumference]}
      animatedProps={animatedProps}
    />
  );
}

interface ProgressRingProps extends RingGeometry {
  /** From 0 to 2. The part above 1 is drawn as a darker second lap. */
  ratio: number;
  color: ColorName;
  children?: ReactNode;
}

export function ProgressRing({
  ratio,
  color,
  children,
  ...geometry
}: ProgressRingProps): ReactNode {
  const colors = useColors();
  const { size } = geometry;
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.canvas]}>
        <Svg width={size} height={size}>
          <Arc {...geometry} fraction={1} stroke={colors.track} />
          <Arc {...geometry} fraction={Math.min(ratio, 1)} stroke={colors[color]} />
          {ratio > 1 && <Arc {...geometry} fraction={ratio - 1} stroke={colors.ringOverlap} />}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  canvas: { transform: [{ rotate: '-90deg' }] },
});
