import { Temporal } from 'temporal-polyfill';

/**
 * Returns a function that writes epoch milliseconds as "2026-03-29T03:00:00+02:00". A time zone
 * lookup costs more than the rest of a CSV row, so the offset is kept until its next transition.
 */
export function createIsoTimeFormatter(timezone: string): (epochMs: number) => string {
  let offset = { validFromMs: 0, validUntilMs: 0, valueMs: 0, text: '' };
  return (epochMs) => {
    if (epochMs < offset.validFromMs || epochMs >= offset.validUntilMs) {
      const zoned = Temporal.Instant.fromEpochMilliseconds(epochMs).toZonedDateTimeISO(timezone);
      offset = {
        validFromMs: epochMs,
        validUntilMs: zoned.getTimeZoneTransition('next')?.epochMilliseconds ?? Infinity,
        valueMs: zoned.offsetNanoseconds / 1e6,
        text: zoned.offset,
      };
    }
    const wallTime = new Date(epochMs + offset.valueMs).toISOString();
    return wallTime.slice(0, epochMs % 1000 === 0 ? -'.000Z'.length : -'Z'.length) + offset.text;
  };
}
