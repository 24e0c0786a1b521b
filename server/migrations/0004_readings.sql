-- Up Migration

-- No foreign key: a job erases the readings of a removed device. The key includes the value, so a
-- redelivered reading is stored once and two different readings may share a timestamp. It has the
-- time before the metric, so that a device writes to one index page and those pages stay cached.
CREATE TABLE readings (
  device_id uuid NOT NULL,
  at timestamptz NOT NULL,
  value double precision NOT NULL,
  metric text COLLATE "C" NOT NULL,
  PRIMARY KEY (device_id, at, metric, value)
) PARTITION BY RANGE (at);

CREATE TABLE hourly_readings (
  device_id uuid NOT NULL,
  hour_start timestamptz NOT NULL,
  min_value double precision NOT NULL,
  max_value double precision NOT NULL,
  value_sum double precision NOT NULL,
  reading_count integer NOT NULL,
  metric text COLLATE "C" NOT NULL,
  PRIMARY KEY (device_id, metric, hour_start)
) WITH (fillfactor = 70);

CREATE TABLE latest_readings (
  device_id uuid NOT NULL,
  at timestamptz NOT NULL,
  value double precision NOT NULL,
  metric text COLLATE "C" NOT NULL,
  PRIMARY KEY (device_id, metric)
) WITH (fillfactor = 50);

-- The first message after the claim, or after the last time offline.
ALTER TABLE device_liveness ADD COLUMN online_since timestamptz;

-- Ingestion checks each sender against the few revoked serials.
CREATE INDEX ON inventory (serial) WHERE revoked_at IS NOT NULL;
