-- Up Migration

CREATE TYPE unit_system AS ENUM ('metric', 'imperial');
CREATE TYPE push_platform AS ENUM ('ios', 'android');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Trimmed and in lower case, like every stored address.
  email text NOT NULL,
  display_name text NOT NULL,
  units unit_system NOT NULL DEFAULT 'metric',
  notification_preferences jsonb NOT NULL DEFAULT '{
    "critical": {"push": true, "email": true},
    "warning": {"push": true, "email": false},
    "info": {"push": false, "email": false},
    "routineMessages": true
  }',
  created_at timestamptz NOT NULL,
  deletion_requested_at timestamptz
);
-- An account that awaits erasure no longer holds its address.
CREATE UNIQUE INDEX ON users (email) WHERE deletion_requested_at IS NULL;

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- A token identifies a phone, so it belongs to the session that registered it last.
CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
  platform push_platform NOT NULL
);
