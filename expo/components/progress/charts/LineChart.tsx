import type { LocalDate } from '@miska/core/calendar/local-date';
import { calculateChartAxis } from '@miska/core/progress/chart-axis';
import type { ReactNode } from 'react';
import { Circle, Polygon, Polyline } from 'react-native-svg';

import type { ColorName } from '@/design-system/colors';
import { useColors } from '@/design-system/use-colors';
import { useFormatter } from '@/providers/contexts';

import { DOT_RADIUS, SOLID_STROKE } from './chart-marks';
import { ChartFrame, type ChartScale } from './ChartFrame';

const MIN_TICK_STEP = 0.5;
/** Keeps the extreme values off the edges of the plot, in display units. */
const AXIS_MARGIN = 0.1;
const AREA_OPACITY = 0.1;

interface LinePoint {
  date: LocalDate;
  /** Drawn as a dot. `null` leaves a gap. */
  value: number | null;
  /** Drawn as a continuous line. `null` only before its start and after its end. */
  trend: number | null;
}

interface Position {
  x: number;
  y: number;
}

function listPositions(values: readonly (number | null)[], scale: ChartScale): Position[] {
  return values.flatMap((value, index) =>
    value === null ? [] : [{ x: scale.getX(index), y: scale.getY(value) }],
  );
}

function serializePositions(positions: readonly Position[]): string {
  return positions.map(({ x, y }) => `${x},${y}`).join(' ');
}

interface LineChartProps {
  /** In display units, with at least one `value`. */
  points: readonly LinePoint[];
  dotColor: ColorName;
  lineColor: ColorName;
  summary: string;
}

export function LineChart({ points, dotColor, lineColor, summary }: LineChartProps): ReactNode {
  const colors = useColors();
  const { formatDecimal } = useFormatter();
  const values = points.map(({ value }) => value);
  const trends = points.map(({ trend }) => trend);
  const axisValues = [...values, ...trends]
    .filter((value) => value !== null)
    .flatMap((value) => [value - AXIS_MARGIN, value + AXIS_MARGIN]);
  const axis = calculateChartAxis(axisValues, MIN_TICK_STEP);

  function renderPlot(scale: ChartScale): ReactNode {
    const line = listPositions(trends, scale);
    const baseline = line.map(({ x }) => ({ x, y: scale.getY(axis.min) })).reverse();
    return (
      <>
        <Polygon
          points={serializePositions([...line, ...baseline])}
          fill={colors[lineColor]}
          fillOpacity={AREA_OPACITY}
        />
        <Polyline points={serializePositions(line)} stroke={colors[lineColor]} {...SOLID_STROKE} />
        {listPositions(values, scale).map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={DOT_RADIUS} fill={colors[dotColor]} />
        ))}
      </>
    );
  }

  return (
    <ChartFrame
      dates={points.map(({ date }) => date)}
      axis={axis}
      formatTick={formatDecimal}
      summary={summary}
      renderPlot={renderPlot}
    />
  );
}
