/** The Date header has a resolution of 1 s and arrives late, so smaller differences are noise. */
const OFFSET_TOLERANCE_MS = 3_000;

let offsetMs = 0;
const listeners = new Set<() => void>();

/** The server's time in epoch milliseconds. Use it instead of the phone's, which may be wrong. */
export function getServerNow(): number {
  return toServerTime(Date.now());
}

export function toServerTime(phoneTimeMs: number): number {
  return phoneTimeMs + offsetMs;
}

export function synchronizeClock(dateHeader: unknown): void {
  updateClockOffset(Date.parse(String(dateHeader)) - Date.now());
}

/** The server's time minus the phone's, in milliseconds. */
export function getClockOffset(): number {
  return offsetMs;
}

export function updateClockOffset(measuredOffsetMs: number): void {
  if (Math.abs(measuredOffsetMs - offsetMs) > OFFSET_TOLERANCE_MS) {
    offsetMs = measuredOffsetMs;
    listeners.forEach((listener) => listener());
  }
}

/** Returns the unsubscribe function. */
export function onClockChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
