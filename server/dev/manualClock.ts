import { addSeconds, type Clock } from '../src/clock.js';

export interface ManualClock extends Clock {
  advance(seconds: number): void;
}

/** A clock that stands still at `start` until it is advanced. */
export function createManualClock(start: Date): ManualClock {
  let current = start;
  return {
    now: () => new Date(current),
    advance(seconds): void {
      current = addSeconds(current, seconds);
    },
  };
}
