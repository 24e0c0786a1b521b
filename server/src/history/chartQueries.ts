import { sql, type RawBuilder } from 'kysely';
import { addSeconds } from '../clock.js';
import type { Database } from '../database/database.js';
import { isMetric, type Metric } from '../devices/metricCatalog.js';
import { createNotFoundProblem, Problem } from '../http/problem.js';
import { findGaps, type CoveredSpan } from './chartGaps.js';
import type { Chart, ChartRange } from './schemas.js';

const HOUR_SEC = 3600;

/** Each range divides into fewer than 300 buckets. Buckets of whole hours are read from rollups. */
const RANGE_SIZES: Record<ChartRange, { durationSec: number; bucketSec: number }> = {
  '1h': { durationSec: HOUR_SEC, bucketSec: 15 },
  '24h': { durationSec: 24 * HOUR_SEC, bucketSec: 300 },
  '7d': { durationSec: 7 * 24 * HOUR_SEC, bucketSec: HOUR_SEC },
  '30d': { durationSec: 30 * 24 * HOUR_SEC, bucketSec: 3 * HOUR_SEC },
};

interface BucketQuery {
  deviceId: string;
  metric: Metric;
  startAt: Date;
  endAt: Date;
  bucketSec: number;
}

type Bucket = CoveredSpan & Omit<Chart['points'][number], 'isAfterGap'>;

export async function getChart(
  database: Database,
  deviceId: string,
  query: { range: ChartRange; metric?: Metric },
  now: Date,
): Promise<Chart> {
  const { heartbeatSec, metrics } = await database
    .selectFrom('devices')
    .select(['heartbeatSec', 'metrics'])
    .where('id', '=', deviceId)
    .executeTakeFirstOrThrow(createNotFoundProblem);
  const metric = query.metric ?? metrics.find(isMetric);
  if (!metric) throw new Problem('device_has_no_metrics');

  const { durationSec, bucketSec } = RANGE_SIZES[query.range];
  const bounds = { startAt: addSeconds(now, -durationSec), endAt: now };
  const selectBuckets = bucketSec < HOUR_SEC ? selectReadingBuckets : selectRollupBuckets;
  const { rows } = await selectBuckets({ deviceId, metric, bucketSec, ...bounds }).execute(
    database,
  );
  const gaps = findGaps(rows, { heartbeatSec, bucketSec });
  return {
    metric,
    ...bounds,
    points: rows.map((row, index) => ({ ...row, isAfterGap: gaps[index] ?? false })),
  };
}

function selectReadingBuckets(query: BucketQuery): RawBuilder<Bucket> {
  const { deviceId, metric, startAt, endAt, bucketSec } = query;
  return sql`
    SELECT min(at) AS at, min(value) AS min, avg(value) AS avg, max(value) AS max,
      date_part('epoch', min(at)) AS first_sec, date_part('epoch', max(at)) AS last_sec
    FROM readings
    WHERE device_id = ${deviceId} AND metric = ${metric} AND at BETWEEN ${startAt} AND ${endAt}
    GROUP BY date_bin(make_interval(secs => ${bucketSec}), at, 'epoch')
    ORDER BY 1`;
}

/** Includes the hour that contains `startAt`, so that no spike inside the range is left out. */
function selectRollupBuckets(query: BucketQuery): RawBuilder<Bucket> {
  const { deviceId, metric, startAt, endAt, bucketSec } = query;
  return sql`
    SELECT greatest(min(hour_start), ${startAt}) AS at, min(min_value) AS min,
      sum(value_sum) / sum(reading_count) AS avg, max(max_value) AS max,
      date_part('epoch', min(hour_start)) AS first_sec,
      date_part('epoch', max(hour_start)) + ${HOUR_SEC} AS last_sec
    FROM hourly_readings
    WHERE device_id = ${deviceId} AND metric = ${metric}
      AND hour_start > ${addSeconds(startAt, -HOUR_SEC)} AND hour_start <= ${endAt}
    GROUP BY date_bin(make_interval(secs => ${bucketSec}), hour_start, 'epoch')
    ORDER BY 1`;
}
