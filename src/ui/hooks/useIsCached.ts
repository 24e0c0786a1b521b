import { useIsOffline } from '../../app/connectivity';
import { toServerTime } from '../../protocol/serverClock';
import { useNow } from './useNow';

const MAX_LIVE_AGE_MS = 2 * 60_000;
const CHECK_INTERVAL_MS = 10_000;

/** Whether a polled query's data must not be shown as live, as on a cold start or while offline. */
export function useIsCached({ dataUpdatedAt }: { dataUpdatedAt: number }): boolean {
  const isOffline = useIsOffline();
  const nowMs = useNow(CHECK_INTERVAL_MS);
  return isOffline || nowMs - toServerTime(dataUpdatedAt) > MAX_LIVE_AGE_MS;
}
