-- Up Migration

CREATE TYPE command_action AS ENUM ('on', 'off', 'on_for', 'estop', 'clear_estop');
CREATE TYPE command_source AS ENUM ('manual', 'routine', 'failsafe');
CREATE TYPE command_status AS ENUM ('sent', 'acked', 'failed', 'timeout');
CREATE TYPE command_failure AS ENUM ('rejected_by_device', 'cancelled_by_stop', 'broker_unavailable');

CREATE TABLE commands (
  id uuid PRIMARY KEY,
  -- Assigned under the device's row lock, so it is the commit order of that device's commands.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  site_id uuid NOT NULL,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  action command_action NOT NULL,
  duration_min integer CHECK (duration_min BETWEEN 1 AND 720),
  source command_source NOT NULL,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  routine_id uuid REFERENCES routines ON DELETE SET NULL,
  idempotency_key text,
  status command_status NOT NULL,
  failure command_failure,
  sent_at timestamptz NOT NULL,
  deadline_at timestamptz NOT NULL,
  ack_at timestamptz,
  CHECK ((action = 'on_for') = (duration_min IS NOT NULL))
);
CREATE INDEX ON commands (device_id, sequence_number);
CREATE INDEX ON commands (device_id, sent_at, sequence_number);
CREATE INDEX ON commands (site_id, sent_at, sequence_number);
CREATE INDEX ON commands (deadline_at) WHERE status = 'sent';
CREATE INDEX ON commands (routine_id) WHERE routine_id IS NOT NULL;
CREATE INDEX ON commands (user_id) WHERE user_id IS NOT NULL;
CREATE UNIQUE INDEX ON commands (device_id, idempotency_key) WHERE idempotency_key IS NOT NULL;

-- Committed messages that await publishing. No foreign key: the last stop of a removed device
-- outlives the device's row.
CREATE TABLE outbox (
  sequence_number bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  serial text NOT NULL,
  -- NULL for a configuration message, which has no deadline.
  command_id uuid,
  deadline_at timestamptz,
  is_start boolean NOT NULL,
  payload jsonb
);

-- What the server knows of each output. Written only under the device's row lock.
CREATE TABLE device_outputs (
  device_id uuid PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
  is_on boolean NOT NULL DEFAULT false,
  changed_at timestamptz,
  -- The start behind the current run; NULL when the output was switched at the device.
  run_command_id uuid,
  run_ends_at timestamptz,
  is_overrun boolean NOT NULL DEFAULT false,
  newest_command_id uuid,
  newest_stop_command_id uuid,
  has_reported_on_since_stop boolean NOT NULL DEFAULT false,
  latched_at timestamptz,
  latch_alert_id uuid,
  -- The newest emergency stop; 0 when the device latched itself.
  latch_sequence_number bigint NOT NULL DEFAULT 0,
  is_latch_confirmed boolean NOT NULL DEFAULT false
);

-- A lockout is in force while its alert is unresolved.
CREATE TABLE lockouts (
  alert_id uuid REFERENCES alerts ON DELETE CASCADE,
  device_id uuid REFERENCES devices ON DELETE CASCADE,
  PRIMARY KEY (alert_id, device_id)
);
CREATE INDEX ON lockouts (device_id);

-- One row for each time that an output was on; ended_at is NULL while it still is.
CREATE TABLE output_periods (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  started_at timestamptz NOT NULL,
  ended_at timestamptz
);
CREATE INDEX ON output_periods (device_id, ended_at);
