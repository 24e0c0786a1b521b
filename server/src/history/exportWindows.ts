import type { TimeRange } from './timeRange.js';

const HOUR_MS = 3_600_000;

export interface HourCount {
  hourStart: Date;
  rowCount: number;
}

/**
 * Divides `range` into consecutive windows of about `targetRowCount` rows: quiet hours share a
 * window and a busy hour is split evenly. `hourCounts` is in ascending order.
 */
export function divideIntoWindows(
  range: TimeRange,
  hourCounts: HourCount[],
  targetRowCount: number,
): TimeRange[] {
  const boundaries: Date[] = [];
  let windowRowCount = 0;
  for (const { hourStart, rowCount } of hourCounts) {
    const sliceCount = Math.ceil(rowCount / targetRowCount);
    for (let slice = 0; slice < sliceCount; slice++) {
      if (windowRowCount + rowCount / sliceCount > targetRowCount) {
        boundaries.push(new Date(hourStart.getTime() + (slice * HOUR_MS) / sliceCount));
        windowRowCount = 0;
      }
      windowRowCount += rowCount / sliceCount;
    }
  }
  const starts = [range.start, ...boundaries.filter((at) => at > range.start && at < range.end)];
  return starts.map((start, index) => ({ start, end: starts[index + 1] ?? range.end }));
}
