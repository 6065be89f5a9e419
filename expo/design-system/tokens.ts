import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { input: 12, button: 16, card: 24, full: 999 } as const;

export const iconSizes = { small: 16, medium: 20, large: 24 } as const;

export const durationsMs = { short: 120, long: 450 } as const;

export const TOUCH_TARGET_SIZE = 48;

/** For text inside a shape of fixed size, such as a ring or an avatar. */
export const FIXED_SHAPE_MAX_FONT_SCALE = 1.2;

/** For a screen's title, whose longest word has to fit a 320-point screen. */
export const TITLE_MAX_FONT_SCALE = 1.4;

/** Only floating elements cast a shadow. */
export const FLOATING_SHADOW = '0 6px 20px rgba(28, 28, 26, 0.2)';

export const typography = {
  hero: { fontSize: 44, lineHeight: 50, fontWeight: '700', letterSpacing: -1 },
  display: { fontSize: 34, lineHeight: 41, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  metric: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  subheading: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 24, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
} satisfies Record<string, TextStyle>;
