import type { ScorePoint } from '../../analysis/downsample';
import type { CoachingEvent } from '../../analysis/types';
import { clamp } from '../../lib/math';

/** The plot's bounds in the chart, in points. Event marks and time labels lie below it. */
export const PLOT = { left: 28, right: 6, top: 8, bottom: 128 };

const EVENT_MARK_SPACING = 5;

export type ChartScale = {
  /** The scores that get a grid line and a label, lowest first. */
  ticks: number[];
  getX: (timeMs: number) => number;
  getY: (score: number) => number;
  getTimeMs: (x: number) => number;
};

/** The score axis starts at 40 unless the take dips below that. */
export function createChartScale(width: number, durationMs: number, lowest: number): ChartScale {
  const ticks = lowest < 40 ? [0, 25, 50, 75, 100] : [40, 60, 80, 100];
  const floor = Math.min(...ticks);
  const plotWidth = width - PLOT.left - PLOT.right;
  return {
    ticks,
    getX: (timeMs) => PLOT.left + plotWidth * clamp(timeMs / Math.max(1, durationMs), 0, 1),
    getY: (score) => PLOT.bottom - ((score - floor) / (100 - floor)) * (PLOT.bottom - PLOT.top),
    getTimeMs: (x) => Math.round(clamp((x - PLOT.left) / plotWidth, 0, 1) * durationMs),
  };
}

/** The line holds its last score until `endMs`, since a sample covers the time after its start. */
export function createLinePath(points: ScorePoint[], endMs: number, scale: ChartScale): string {
  const vertices = points.map(
    ({ tMs, live }) => `${scale.getX(tMs).toFixed(1)} ${scale.getY(live).toFixed(1)}`,
  );
  return `M${vertices.join('L')}H${scale.getX(endMs).toFixed(1)}`;
}

/** Returns one zero-length stroke for each mark, which a round cap draws as a dot. */
export function createMarkPath(events: CoachingEvent[], y: number, scale: ChartScale): string {
  let lastX = -Infinity;
  let path = '';
  for (const { tMs } of events) {
    const x = scale.getX(tMs);
    if (x - lastX < EVENT_MARK_SPACING) continue;
    lastX = x;
    path += `M${x.toFixed(1)} ${y}h0.01`;
  }
  return path;
}
