import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from './colors';
import { iconSizes } from './tokens';
import { useColors } from './use-colors';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: keyof typeof iconSizes;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  color = 'textSecondary',
  size = 'medium',
}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={iconSizes[size]} />
    </View>
  );
}
