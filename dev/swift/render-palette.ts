import { darkColors, lightColors } from '@/design-system/colors';

const TOKEN_NAMES = [
  'page',
  'text',
  'textSecondary',
  'action',
  'onAction',
  'water',
  'withinGoal',
  'overGoal',
  'farOverGoal',
] as const;

function renderTheme(name: string, colors: Record<(typeof TOKEN_NAMES)[number], string>): string {
  const argumentLines = TOKEN_NAMES.map(
    (token) => `        ${token}: Color(rgb: ${colors[token].replace('#', '0x')})`,
  );
  return `    static let ${name} = Palette(\n${argumentLines.join(',\n')}\n    )`;
}

/** The `colors` option of @bacons/apple-targets is not used: it reads sRGB values as Display P3. */
export function renderPalette(): string {
  return `import SwiftUI

struct Palette {
${TOKEN_NAMES.map((token) => `    let ${token}: Color`).join('\n')}

${renderTheme('light', lightColors)}

${renderTheme('dark', darkColors)}
}
`;
}
