import type { Chart } from '../../app/charts';

/** A chart point in the user's units; `x` is in epoch milliseconds and `y` is the average. */
export interface SeriesPoint {
  x: number;
  y: number;
  min: number;
  max: number;
}

/** The runs of points between gaps. */
export function splitIntoSegments(
  points: Chart['points'],
  convertValue: (value: number) => number,
): SeriesPoint[][] {
  const segments: SeriesPoint[][] = [];
  for (const { at, min, avg, max, isAfterGap } of points) {
    if (isAfterGap || segments.length === 0) segments.push([]);
    segments.at(-1)?.push({
      x: Date.parse(at),
      y: convertValue(avg),
      min: convertValue(min),
      max: convertValue(max),
    });
  }
  return segments;
}
