import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { ColorName } from './colors';
import { Icon } from './Icon';
import { Column } from './Layout';
import { radii } from './tokens';
import { useColors } from './use-colors';
import { useHasLargeFont } from './use-has-large-font';

export const TILE_SHAPE = { width: 40, height: 40, borderRadius: radii.input };

interface IconTileProps {
  icon: LucideIcon;
  color?: ColorName;
}

/** The leading element of a list row. At a large font size, the row's text needs its width. */
export function IconTile({ icon, color = 'action' }: IconTileProps): ReactNode {
  const colors = useColors();
  const hasLargeFont = useHasLargeFont();
  if (hasLargeFont) {
    return null;
  }
  return (
    <Column align="center" justify="center" style={[TILE_SHAPE, { backgroundColor: colors.page }]}>
      <Icon icon={icon} color={color} />
    </Column>
  );
}
