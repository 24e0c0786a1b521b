import { MISSED_HEARTBEAT_LIMIT } from '../devices/freshness.js';

/** No device is expected to report less often than this. */
const MAX_REPORT_INTERVAL_SEC = 3600;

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
    const adjacentSec = [silencesSec[index - 1], silencesSec[index + 1]].filter(
      (seconds) => seconds !== undefined,
    );
    const observedSec =
      adjacentSec.length > 0 ? Math.min(...adjacentSec, MAX_REPORT_INTERVAL_SEC) : 0;
    return silenceSec > MISSED_HEARTBEAT_LIMIT * Math.max(heartbeatSec, observedSec);
  });
}
