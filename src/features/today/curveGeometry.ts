import { area, curveMonotoneX, line } from 'd3-shape';

import { HOUR_MS } from '@/shared/domain/calendar';
import type { ScoredSpan } from '@/shared/domain/risk/curve';
import { SCORE_MAX } from '@/shared/domain/risk/result';

/** Keeps a marker at the plot's edge whole. */
export const PLOT_INSET = 8;

type Frame = { width: number; height: number; isMirrored: boolean };

/** The time from the first reading to the last, in columns. `share` is a column's part of the width; a sliver has no room for a label. */
export function timeColumns(hours: ScoredSpan[], hoursEach: number): { from: Date; share: number; isLabelled: boolean }[] {
  const start = hours[0]?.from.getTime() ?? 0;
  const length = ((hours.at(-1)?.from.getTime() ?? 0) - start) / HOUR_MS;
  return Array.from({ length: Math.ceil(length / hoursEach) }, (_, column) => {
    const covered = Math.min(hoursEach, length - column * hoursEach);
    const from = new Date(start + column * hoursEach * HOUR_MS);
    return { from, share: covered / length, isLabelled: column === 0 || covered > hoursEach / 2 };
  });
}

/** The scale is always 0 to 100, so that a calm day looks calm. A missing hour leaves a gap. */
export function plotCurve(hours: ScoredSpan[], { width, height, isMirrored }: Frame) {
  const times = hours.map(({ from }) => from.getTime());
  const start = Math.min(...times);
  const length = Math.max(Math.max(...times) - start, HOUR_MS);

  const xOf = ({ from }: { from: Date }) => {
    const share = (from.getTime() - start) / length;
    return PLOT_INSET + (isMirrored ? 1 - share : share) * (width - 2 * PLOT_INSET);
  };
  const yOf = ({ score }: { score: number }) => PLOT_INSET + (1 - score / SCORE_MAX) * (height - 2 * PLOT_INSET);

  const points = hours.flatMap((hour, index): [number, number][] => {
    const point: [number, number] = [xOf(hour), yOf(hour)];
    return times[index + 1] === hour.to.getTime() ? [point] : [point, [NaN, NaN]];
  });
  const isReading = ([x]: [number, number]) => !Number.isNaN(x);
  const floor = yOf({ score: 0 });

  return {
    xOf,
    yOf,
    linePath: line().defined(isReading).curve(curveMonotoneX)(points) ?? '',
    areaPath: area().defined(isReading).curve(curveMonotoneX).y0(floor)(points) ?? '',
  };
}
