import type { PathProps } from 'react-native-svg';

export const DOT_RADIUS = 3.5;

export const SOLID_STROKE = {
  fill: 'none',
  strokeWidth: 3,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} satisfies PathProps;

export const DASHED_STROKE = {
  ...SOLID_STROKE,
  strokeWidth: 1.5,
  strokeDasharray: [3, 5],
} satisfies PathProps;
