import { useEffect, useState } from 'react';
import { getServerNow, onClockChange } from '../../protocol/serverClock';

/** The server's time in epoch milliseconds, updated every `intervalMs`. */
export function useNow(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(getServerNow);
  useEffect(() => {
    const updateNow = (): void => setNowMs(getServerNow());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = onClockChange(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);
  return nowMs;
}
