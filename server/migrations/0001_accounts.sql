-- Up Migration

CREATE TYPE unit_system AS ENUM ('metric', 'imperial');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text NOT NULL,
  units unit_system NOT NULL DEFAULT 'metric',
  created_at timestamptz NOT NULL,
  deletion_requested_at timestamptz
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
