-- Up Migration

CREATE TYPE site_type AS ENUM ('farm', 'home', 'mixed');
CREATE TYPE member_role AS ENUM ('owner', 'operator', 'viewer');
CREATE TYPE membership_status AS ENUM ('pending', 'active', 'expired', 'removed');
CREATE TYPE zone_kind AS ENUM ('room', 'field');

CREATE TABLE sites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  type site_type NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  timezone text NOT NULL,
  owner_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL
);

CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  invite_email text NOT NULL,
  role member_role NOT NULL,
  status membership_status NOT NULL,
  invited_at timestamptz NOT NULL,
  expires_at timestamptz
);
CREATE UNIQUE INDEX ON memberships (user_id, site_id) WHERE status = 'active';
CREATE INDEX ON memberships (site_id);

CREATE TABLE zones (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Creation order, which is the display order.
  sequence_number integer GENERATED ALWAYS AS IDENTITY,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  name text NOT NULL,
  kind zone_kind NOT NULL,
  UNIQUE (site_id, id)
);
