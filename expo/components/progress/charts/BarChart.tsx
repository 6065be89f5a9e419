import type { LocalDate } from '@miska/core/calendar/local-date';
import { calculateChartAxis } from '@miska/core/progress/chart-axis';
import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

import type { ColorName } from '@/design-system/colors';
import { useColors } from '@/design-system/use-colors';
import { useFormatter } from '@/providers/contexts';

import { ChartFrame, type ChartScale } from './ChartFrame';
import { DASHED_STROKE } from './chart-marks';

const BAR_WIDTH_RATIO = 0.6;
const MAX_BAR_RADIUS = 7;
/** Distinguishes an entry of 0 from a gap. */
const MIN_BAR_HEIGHT = 2;
const MIN_TICK_STEP = 1;

export interface Bar {
  date: LocalDate;
  /** `null` leaves a gap. */
  value: number | null;
  /** 0 interrupts the goal line. */
  target: number;
  color: ColorName;
}

/** Draws each day's own target, so a change of goal appears as a step. */
function buildGoalPath(bars: readonly Bar[], { columnWidth, getY }: ChartScale): string {
  const segments = bars.map(({ target }, index) => {
    const command = bars[index - 1]?.target ? 'L' : 'M';
    return target > 0 ? `${command}${index * columnWidth},${getY(target)}h${columnWidth}` : '';
  });
  return segments.join('');
}

function BarPlot({ bars, scale }: { bars: readonly Bar[]; scale: ChartScale }): ReactNode {
  const colors = useColors();
  const width = scale.columnWidth * BAR_WIDTH_RATIO;
  const baselineY = scale.getY(0);

  function renderBar({ date, value, color }: Bar, index: number): ReactNode {
    if (value === null) {
      return null;
    }
    const height = Math.max(baselineY - scale.getY(value), MIN_BAR_HEIGHT);
    return (
      <Rect
        key={date}
        x={scale.getX(index) - width / 2}
        y={baselineY - height}
        width={width}
        height={height}
        rx={Math.min(width / 2, MAX_BAR_RADIUS)}
        fill={colors[color]}
      />
    );
  }

  return (
    <>
      {bars.map(renderBar)}
      <Path d={buildGoalPath(bars, scale)} stroke={colors.text} {...DASHED_STROKE} />
    </>
  );
}

interface BarChartProps {
  /** In display units, so the axis has round values. */
  bars: readonly Bar[];
  summary: string;
  height?: number;
}

export function BarChart({ bars, summary, height }: BarChartProps): ReactNode {
  const { formatInteger } = useFormatter();
  const values = bars.flatMap(({ value, target }) => [value ?? 0, target]);
  return (
    <ChartFrame
      dates={bars.map(({ date }) => date)}
      axis={calculateChartAxis([0, ...values], MIN_TICK_STEP)}
      formatTick={formatInteger}
      summary={summary}
      height={height}
      renderPlot={(scale) => <BarPlot bars={bars} scale={scale} />}
    />
  );
}
