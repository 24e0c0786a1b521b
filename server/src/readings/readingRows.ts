import { sql, type RawBuilder } from 'kysely';
import type { Reading } from './reading.js';

/** `readings` as a subquery with the columns device_id, at, metric and value. */
export function selectReadingRows(readings: Reading[]): RawBuilder<unknown> {
  return sql`
    SELECT device_id, to_timestamp(at_ms / 1000) AS at, metric, value
    FROM unnest(
      ${toArrayLiteral(readings.map(({ deviceId }) => deviceId))}::uuid[],
      ${toArrayLiteral(readings.map(({ at }) => at.getTime()))}::double precision[],
      ${toArrayLiteral(readings.map(({ metric }) => metric))}::text[],
      ${toArrayLiteral(readings.map(({ value }) => value))}::double precision[]
    ) AS reading(device_id, at_ms, metric, value)`;
}

/** The driver escapes each array element, which ids, metric names and numbers do not need. */
function toArrayLiteral(elements: (string | number)[]): string {
  return `{${elements.join(',')}}`;
}
