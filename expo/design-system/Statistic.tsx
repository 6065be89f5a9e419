import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ColorName } from './colors';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const MIN_WIDTH = 96;

interface StatisticProps {
  icon: LucideIcon;
  color: ColorName;
  label: string;
  value: string;
  /** For a `value` that explains why there is no number. */
  isPlaceholder?: boolean;
}

/** A labelled value for a wrapping row, which has fewer columns at a larger font size. */
export function Statistic({ icon, color, label, value, isPlaceholder }: StatisticProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}, ${value}`}
      gap="xs"
      style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_WIDTH * fontScale }}
    >
      <Row gap="xs">
        <Icon icon={icon} color={color} size="small" />
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </Row>
      <Text
        variant={isPlaceholder ? 'detail' : 'subheading'}
        color={isPlaceholder ? 'textSecondary' : 'text'}
      >
        {value}
      </Text>
    </Column>
  );
}
