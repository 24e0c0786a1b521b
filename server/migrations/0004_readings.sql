-- Up Migration

-- No foreign key: a job erases the readings of a removed device.
CREATE TABLE readings (
  device_id uuid NOT NULL,
  at timestamptz NOT NULL,
  value double precision NOT NULL,
  metric text COLLATE "C" NOT NULL,
  PRIMARY KEY (device_id, metric, at)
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
