import type { ReactNode } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';

import { darkColors } from './colors';
import { useColors } from './use-colors';

/** The mark of brand/mark.svg, in the colours of the current theme. */
export function Logo({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 512 512" aria-hidden>
      <Path
        d="M256 24A232 232 0 1 1 49.3 150.7"
        fill="none"
        stroke={colors.withinGoal}
        strokeWidth={44}
        strokeLinecap="round"
      />
      <Circle cx={133.1} cy={59.3} r={22} fill={darkColors.fat} />
      <Path
        d="M254 230C246 172 280 130 342 126C348 186 314 228 254 230Z"
        fill={colors.withinGoal}
      />
      <Path
        d="M238 230C198 230 173 203 174 162C215 163 240 189 238 230Z"
        fill={colors.withinGoal}
      />
      <Path
        d="M128 246H384A12 12 0 0 1 396 259C391 312 358 352 310 369V380A12 12 0 0 1 298 392H214A12 12 0 0 1 202 380V369C154 352 121 312 116 259A12 12 0 0 1 128 246Z"
        fill={colors.action}
      />
    </Svg>
  );
}
