-- Up Migration

CREATE TYPE run_source AS ENUM ('trigger', 'manual', 'test');
CREATE TYPE run_result AS ENUM ('ok', 'partial', 'failed', 'blocked', 'skipped', 'missed', 'stopped');
CREATE TYPE run_skip_reason AS ENUM ('condition', 'no_sun_event');

CREATE TABLE routines (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Creation order, which is the display order.
  sequence_number integer GENERATED ALWAYS AS IDENTITY,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  name text NOT NULL,
  enabled boolean NOT NULL,
  trigger jsonb NOT NULL,
  conditions jsonb NOT NULL,
  actions jsonb NOT NULL,
  cooldown_min integer NOT NULL,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  paused_until timestamptz,
  disabled_reason jsonb,
  trigger_device_id uuid GENERATED ALWAYS AS ((trigger ->> 'deviceId')::uuid) STORED,

  -- The next occurrence of a time or sun trigger, or the next check of a weather trigger.
  next_evaluation_at timestamptz,
  -- The ISO local date that the next occurrence belongs to.
  next_occurrence_date text,

  -- The state of a sensor or weather trigger. Not indexed, since ingestion rewrites it.
  holding_since timestamptz,
  last_observed_at timestamptz,
  last_value double precision,
  last_fired_at timestamptz,
  is_consumed boolean NOT NULL DEFAULT false,
  is_skip_logged boolean NOT NULL DEFAULT false,
  -- Counts the occurrences that were logged, and so keys the next one.
  occurrence_count integer NOT NULL DEFAULT 0
) WITH (fillfactor = 50);
CREATE INDEX ON routines (site_id);
CREATE INDEX ON routines (trigger_device_id) WHERE trigger_device_id IS NOT NULL;
CREATE INDEX ON routines (next_evaluation_at) WHERE next_evaluation_at IS NOT NULL;

-- One row for each use of a device by a routine's trigger, conditions or actions.
CREATE TABLE routine_devices (
  routine_id uuid NOT NULL REFERENCES routines ON DELETE CASCADE,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  -- Set when the routine reads this metric of the device.
  metric text,
  is_driven boolean NOT NULL
);
CREATE INDEX ON routine_devices (routine_id);
CREATE INDEX ON routine_devices (device_id);

-- A run holds its own copy of the actions, so it outlasts an edit or a deletion of its routine.
CREATE TABLE routine_runs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  routine_id uuid REFERENCES routines ON DELETE SET NULL,
  routine_name text NOT NULL,
  occurrence_key text,
  source run_source NOT NULL,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  -- When the run was due.
  at timestamptz NOT NULL,
  trigger jsonb,
  conditions jsonb NOT NULL,
  actions jsonb NOT NULL,
  skip_reason run_skip_reason,
  -- Set once the remaining starts are cancelled: 'missed' or 'stopped'.
  cancellation run_result,
  is_alerted boolean NOT NULL DEFAULT false,
  -- NULL while the run is in progress.
  result run_result,
  finished_at timestamptz,
  UNIQUE (routine_id, occurrence_key)
);
CREATE INDEX ON routine_runs (routine_id, at, sequence_number);
CREATE INDEX ON routine_runs (sequence_number) WHERE result IS NULL;
CREATE INDEX ON routine_runs (site_id);
CREATE INDEX ON routine_runs (user_id) WHERE user_id IS NOT NULL;

CREATE TABLE weather_caches (
  site_id uuid PRIMARY KEY REFERENCES sites ON DELETE CASCADE,
  -- The row is void once the site's location differs from this one.
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  fetched_at timestamptz,
  hours jsonb NOT NULL,
  has_refresh_failed boolean NOT NULL,
  next_refresh_at timestamptz NOT NULL
);
