-- Up Migration

CREATE TYPE device_kind AS ENUM
  ('pump', 'motor', 'sensor', 'light', 'thermostat', 'feeder', 'valve', 'fan', 'heater', 'other');
CREATE TYPE fail_safe_mode AS ENUM ('off_on_loss', 'hold');

-- Provisioned serials, claimed or not.
CREATE TABLE inventory (
  serial text PRIMARY KEY CHECK (serial ~ '^[A-Z0-9]{8,24}$'),
  kind device_kind NOT NULL,
  metrics text[] NOT NULL,
  has_output boolean NOT NULL,
  revoked_at timestamptz
);

-- One row per claim: a serial that is claimed again gets a new id and none of the old data.
CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Creation order, which is the display order.
  sequence_number integer GENERATED ALWAYS AS IDENTITY,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  zone_id uuid NOT NULL,
  serial text NOT NULL UNIQUE REFERENCES inventory,
  name text NOT NULL,
  kind device_kind NOT NULL,
  metrics text[] NOT NULL,
  has_output boolean NOT NULL,
  is_life_support boolean NOT NULL,
  fail_safe fail_safe_mode NOT NULL,
  heartbeat_sec integer NOT NULL DEFAULT 60,
  -- Missed heartbeats are counted from here at the earliest, so a shorter interval raises no alert.
  heartbeat_changed_at timestamptz,
  max_run_duration_min integer,
  config_version integer NOT NULL,
  applied_config_version integer,
  fault text,
  created_at timestamptz NOT NULL,
  CONSTRAINT devices_zone_fkey FOREIGN KEY (site_id, zone_id) REFERENCES zones (site_id, id)
);
CREATE INDEX ON devices (site_id, zone_id);

-- Separate from devices, so that ingestion never locks a row that a stop needs.
CREATE TABLE device_liveness (
  device_id uuid PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
  last_seen_at timestamptz,
  is_offline boolean NOT NULL DEFAULT false
) WITH (fillfactor = 50);
