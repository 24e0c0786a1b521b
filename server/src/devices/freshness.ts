import { addSeconds } from '../clock.js';

/** A device is offline, and a metric is stale, after this many heartbeats without data. */
export const MISSED_HEARTBEAT_LIMIT = 3;

export function isReadingFresh(readingAt: Date, heartbeatSec: number, now: Date): boolean {
  return now < addSeconds(readingAt, MISSED_HEARTBEAT_LIMIT * heartbeatSec);
}
