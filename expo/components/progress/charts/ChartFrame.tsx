import type { LocalDate } from '@miska/core/calendar/local-date';
import type { ChartAxis } from '@miska/core/progress/chart-axis';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Column, Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { FIXED_SHAPE_MAX_FONT_SCALE, typography } from '@/design-system/tokens';
import { useColors } from '@/design-system/use-colors';

import { DateAxis } from './DateAxis';
import { DayTargets } from './DayTargets';

const DEFAULT_HEIGHT = 176;
/** Aligns the outer grid lines with the centres of their labels. */
const VERTICAL_INSET = typography.micro.lineHeight / 2;

export interface ChartScale {
  columnWidth: number;
  /** Returns the centre of a date's column. */
  getX: (dateIndex: number) => number;
  getY: (value: number) => number;
}

interface ChartFrameProps {
  dates: readonly LocalDate[];
  axis: ChartAxis;
  formatTick: (value: number) => string;
  /** What a screen reader says in place of the drawing. */
  summary: string;
  height?: number;
  renderPlot: (scale: ChartScale) => ReactNode;
}

/** The grid, axes and touch targets around a plot with one column for each date. */
export function ChartFrame({
  dates,
  axis,
  formatTick,
  summary,
  height = DEFAULT_HEIGHT,
  renderPlot,
}: ChartFrameProps): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const columnWidth = width / dates.length;

  function getX(dateIndex: number): number {
    return (dateIndex + 0.5) * columnWidth;
  }

  function getY(value: number): number {
    const fractionFromTop = (axis.max - value) / (axis.max - axis.min);
    return VERTICAL_INSET + fractionFromTop * (height - 2 * VERTICAL_INSET);
  }

  return (
    <Row accessible role="img" aria-label={summary} gap="sm" align="flex-start">
      <Column aria-hidden flex={1} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <DayTargets dates={dates} />
        <View style={styles.drawing}>
          <Svg width={width} height={height}>
            {axis.ticks.map((tick) => (
              <Line key={tick} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={colors.track} />
            ))}
            {renderPlot({ columnWidth, getX, getY })}
          </Svg>
          <DateAxis dates={dates} />
        </View>
      </Column>
      <View aria-hidden style={[styles.tickLabels, { height }]}>
        {axis.ticks.map((tick) => (
          <Text
            key={tick}
            variant="micro"
            color="textSecondary"
            maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
          >
            {formatTick(tick)}
          </Text>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
  tickLabels: { flexDirection: 'column-reverse', justifyContent: 'space-between', minWidth: 24 },
});
