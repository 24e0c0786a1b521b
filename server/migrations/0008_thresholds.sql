-- Up Migration

CREATE TYPE threshold_severity AS ENUM ('warning', 'critical');
CREATE TYPE limit_type AS ENUM ('min', 'max');

-- A device's thresholds and breaches change only under the lock of its device_liveness row.
CREATE TABLE thresholds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Creation order, which is the display order.
  sequence_number integer GENERATED ALWAYS AS IDENTITY,
  site_id uuid NOT NULL,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  metric text COLLATE "C" NOT NULL,
  min double precision,
  max double precision,
  severity threshold_severity NOT NULL,
  CHECK (min IS NOT NULL OR max IS NOT NULL),
  CHECK (min < max)
);
CREATE INDEX ON thresholds (device_id);

-- The outputs that are switched off and locked out when a limit is crossed.
CREATE TABLE fail_safe_targets (
  threshold_id uuid REFERENCES thresholds ON DELETE CASCADE,
  limit_type limit_type,
  device_id uuid REFERENCES devices ON DELETE CASCADE,
  PRIMARY KEY (threshold_id, limit_type, device_id)
);
CREATE INDEX ON fail_safe_targets (device_id);

-- One row for each crossed limit, for as long as its alert is unresolved.
CREATE TABLE threshold_breaches (
  threshold_id uuid REFERENCES thresholds ON DELETE CASCADE,
  limit_type limit_type,
  alert_id uuid NOT NULL UNIQUE REFERENCES alerts ON DELETE CASCADE,
  -- The first and last receive time of the current run of readings inside the limit.
  inside_since timestamptz,
  last_inside_at timestamptz,
  PRIMARY KEY (threshold_id, limit_type)
);
