-- Up Migration

CREATE TYPE alert_kind AS ENUM
  ('fault', 'threshold', 'offline', 'estop', 'routine_failed', 'routine_notification');
-- Declared in ascending order, so that max(severity) is the most severe.
CREATE TYPE alert_severity AS ENUM ('info', 'warning', 'critical');

CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders alerts that share a timestamp.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  device_id uuid REFERENCES devices ON DELETE CASCADE,
  routine_id uuid REFERENCES routines ON DELETE SET NULL,
  kind alert_kind NOT NULL,
  severity alert_severity NOT NULL,
  cause_key text NOT NULL,
  -- The facts from which the text is rendered in each reader's units.
  details jsonb NOT NULL,
  raised_by uuid REFERENCES users ON DELETE SET NULL,
  at timestamptz NOT NULL,
  resolved_at timestamptz,
  acknowledged_by uuid REFERENCES users ON DELETE SET NULL,
  acknowledged_at timestamptz
);
CREATE UNIQUE INDEX alerts_unresolved_cause ON alerts (cause_key) WHERE resolved_at IS NULL;
CREATE INDEX ON alerts (site_id, at, sequence_number);
CREATE INDEX ON alerts (site_id, severity, at, sequence_number);
CREATE INDEX ON alerts (device_id, at, sequence_number);
CREATE INDEX ON alerts (site_id, severity, at) WHERE acknowledged_at IS NULL;
CREATE INDEX ON alerts (device_id) WHERE resolved_at IS NULL;
CREATE INDEX ON alerts (routine_id) WHERE routine_id IS NOT NULL;
