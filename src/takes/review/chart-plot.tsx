import { Fragment, memo, type ReactNode } from 'react';
import Svg, { Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import type { ScorePoint } from '../../analysis/downsample';
import { SAMPLE_INTERVAL_MS, type CoachingEvent } from '../../analysis/types';
import { formatDuration } from '../../lib/format-time';
import type { Highlight } from '../../storage/models';
import { useTheme } from '../../theme/theme-scope';
import { getFontStyle } from '../../theme/typography';
import { createLinePath, createMarkPath, PLOT, type ChartScale } from './chart-geometry';

const CHART_HEIGHT = 172;
const MIN_BAND_WIDTH = 6;
const MIN_LABELLED_BAND_WIDTH = 16;
const MARK_ROWS = [
  { role: 'director', color: 'accent', y: PLOT.bottom + 10 },
  { role: 'sound', color: 'sound', y: PLOT.bottom + 20 },
] as const;
const TIME_LABELS = [
  { ratio: 0, anchor: 'start' },
  { ratio: 0.5, anchor: 'middle' },
  { ratio: 1, anchor: 'end' },
] as const;

type ChartPlotProps = {
  points: ScorePoint[];
  highlights: Highlight[];
  events: CoachingEvent[];
  durationMs: number;
  scale: ChartScale;
};

/** The parts of the chart that do not move. */
export const ChartPlot = memo(function ChartPlot(props: ChartPlotProps): ReactNode {
  const { points, durationMs, scale } = props;
  const { colors } = useTheme();
  const font = { fontSize: 11, ...getFontStyle('700', 'en') };
  const label = { ...font, fill: colors['on-surface-variant'] };
  const endMs = (points.at(-1)?.tMs ?? 0) + SAMPLE_INTERVAL_MS;
  const linePath = createLinePath(points, endMs, scale);

  return (
    <Svg width="100%" height={CHART_HEIGHT}>
      <Path
        d={`${linePath}V${PLOT.bottom}H${PLOT.left}Z`}
        fill={colors['surface-3']}
        opacity={0.7}
      />
      {props.highlights.map(({ rank, startMs, endMs: momentEndMs }) => {
        const x = scale.getX(startMs);
        const width = Math.max(MIN_BAND_WIDTH, scale.getX(momentEndMs) - x - 1);
        return (
          <Fragment key={rank}>
            <Rect
              x={x}
              y={PLOT.top - 6}
              width={width}
              height={PLOT.bottom - PLOT.top + 6}
              rx={6}
              fill={colors['accent-container']}
            />
            {width >= MIN_LABELLED_BAND_WIDTH && (
              <SvgText
                {...font}
                x={x + width / 2}
                y={PLOT.bottom - 6}
                textAnchor="middle"
                fill={colors['on-accent-container']}
              >{`#${rank}`}</SvgText>
            )}
          </Fragment>
        );
      })}
      {scale.ticks.map((score) => (
        <Fragment key={score}>
          <Line
            x1={PLOT.left}
            x2={scale.getX(durationMs)}
            y1={scale.getY(score)}
            y2={scale.getY(score)}
            stroke={colors.outline}
            opacity={0.6}
          />
          <SvgText {...label} x={PLOT.left - 7} y={scale.getY(score) + 4} textAnchor="end">
            {score}
          </SvgText>
        </Fragment>
      ))}
      <Path
        d={linePath}
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
        fill="none"
      />
      {MARK_ROWS.map(({ role, color, y }) => {
        const events = props.events.filter((event) => event.role === role);
        const path = createMarkPath(events, y, scale);
        return (
          path !== '' && (
            <Path
              key={role}
              d={path}
              stroke={colors[color]}
              strokeWidth={7}
              strokeLinecap="round"
            />
          )
        );
      })}
      {TIME_LABELS.map(({ ratio, anchor }) => (
        <SvgText
          {...label}
          key={ratio}
          x={scale.getX(ratio * durationMs)}
          y={CHART_HEIGHT - 4}
          textAnchor={anchor}
        >
          {formatDuration(ratio * durationMs)}
        </SvgText>
      ))}
    </Svg>
  );
});
