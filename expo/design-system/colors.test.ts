import { PROFILE_COLORS } from '@miska/core/profiles/profile';

import { darkColors, lightColors } from './colors';

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground, background) {
  const luminances = [calculateLuminance(foreground), calculateLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_theme, colors) => {
  it.each(['text', 'textSecondary', 'action', 'danger', 'ai'])(
    '%s reaches 4.5:1 on every surface',
    (name) => {
      const surfaces = ['page', 'card', 'track', 'actionSurface', 'dangerSurface', 'aiSurface'];

      const contrasts = surfaces.map((surface) => calculateContrast(colors[name], colors[surface]));

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    },
  );
});

it.each(PROFILE_COLORS)('the avatar initial reaches 4.5:1 on %s', (color) => {
  expect(calculateContrast(lightColors.onAction, color)).toBeGreaterThanOrEqual(4.5);
});
