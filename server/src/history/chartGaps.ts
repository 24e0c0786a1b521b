import { MISSED_HEARTBEAT_LIMIT } from '../devices/freshness.js';

/** No device is expected to report less often than this. */
const MAX_REPORT_INTERVAL_SEC = 3600;

/** The other two members of each run of three silences that contains a given one. */
const NEIGHBOR_OFFSETS = [
  [-2, -1],
  [-1, 1],
  [1, 2],
];

/** The span of a chart bucket that holds readings, in epoch seconds. */
export interface CoveredSpan {
  firstSec: number;
  lastSec: number;
}

/**
 * For each span, whether readings are missing before it. A silence is compared with the adjacent
 * silences as well as with `heartbeatSec`, because older readings may follow an earlier heartbeat.
 */
export function findGaps(
  spans: CoveredSpan[],
  { heartbeatSec, bucketSec }: { heartbeatSec: number; bucketSec: number },
): boolean[] {
  const silencesSec = spans.map((span, index) => {
    const previous = spans[index - 1];
    return previous && span.firstSec - previous.lastSec;
  });
  return silencesSec.map((silenceSec, index) => {
    if (silenceSec === undefined || silenceSec < bucketSec) return false;
    const observedSec = Math.min(estimateIntervalSec(silencesSec, index), MAX_REPORT_INTERVAL_SEC);
    return silenceSec > MISSED_HEARTBEAT_LIMIT * Math.max(heartbeatSec, observedSec);
  });
}

/** The longest interval that two neighbors of the silence at `index` both reach. */
function estimateIntervalSec(silencesSec: (number | undefined)[], index: number): number {
  const intervalsSec = NEIGHBOR_OFFSETS.map((offsets) => {
    const neighborsSec = offsets.flatMap((offset) => silencesSec[index + offset] ?? []);
    return neighborsSec.length > 0 ? Math.min(...neighborsSec) : 0;
  });
  return Math.max(...intervalsSec);
}
