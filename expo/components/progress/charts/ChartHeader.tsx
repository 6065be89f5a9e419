import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { ColorName } from '@/design-system/colors';
import { Column, Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { useColors } from '@/design-system/use-colors';

import { DASHED_STROKE, DOT_RADIUS, SOLID_STROKE } from './chart-marks';

const MARK_SIZE = 8;
const LINE_MARK_WIDTH = 23;

interface LegendEntry {
  mark: 'dot' | 'line' | 'dashedLine';
  color: ColorName;
  label: string;
}

function LegendMark({ mark, color }: Omit<LegendEntry, 'label'>): ReactNode {
  const colors = useColors();
  const center = MARK_SIZE / 2;
  if (mark === 'dot') {
    return (
      <Svg width={MARK_SIZE} height={MARK_SIZE}>
        <Circle cx={center} cy={center} r={DOT_RADIUS} fill={colors[color]} />
      </Svg>
    );
  }
  const stroke = mark === 'line' ? SOLID_STROKE : DASHED_STROKE;
  return (
    <Svg width={LINE_MARK_WIDTH} height={MARK_SIZE}>
      <Path d={`M2,${center}H${LINE_MARK_WIDTH - 2}`} stroke={colors[color]} {...stroke} />
    </Svg>
  );
}

interface ChartHeaderProps {
  title: string;
  subtitle: string;
  legend: readonly LegendEntry[];
}

export function ChartHeader({ title, subtitle, legend }: ChartHeaderProps): ReactNode {
  return (
    <Column>
      <Row gap="sm" justify="space-between" canWrap>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Row aria-hidden gap="md" canWrap style={{ flexShrink: 1 }}>
          {legend.map(({ mark, color, label }) => (
            <Row key={label} gap="xs">
              <LegendMark mark={mark} color={color} />
              <Text variant="caption" color="textSecondary">
                {label}
              </Text>
            </Row>
          ))}
        </Row>
      </Row>
      <Text variant="detail" color="textSecondary">
        {subtitle}
      </Text>
    </Column>
  );
}
