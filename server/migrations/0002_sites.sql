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
CREATE INDEX ON sites (owner_id);

-- One row per site and address, from the first invite on.
CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  invite_email text NOT NULL,
  role member_role NOT NULL,
  status membership_status NOT NULL,
  invited_by uuid REFERENCES users ON DELETE SET NULL,
  invited_at timestamptz NOT NULL,
  expires_at timestamptz,
  owner_user_id uuid GENERATED ALWAYS AS (CASE WHEN role = 'owner' THEN user_id END) STORED,
  UNIQUE (invite_email, site_id),
  UNIQUE (site_id, owner_user_id),
  CHECK (status <> 'active' OR user_id IS NOT NULL),
  CONSTRAINT memberships_owner_is_active CHECK (role <> 'owner' OR status = 'active')
);
CREATE UNIQUE INDEX ON memberships (user_id, site_id) WHERE status = 'active';

-- Exactly one Owner: the index allows at most one, and the foreign key requires one at commit.
CREATE UNIQUE INDEX memberships_single_owner ON memberships (site_id) WHERE role = 'owner';
ALTER TABLE sites ADD CONSTRAINT sites_owner_membership FOREIGN KEY (id, owner_id)
  REFERENCES memberships (site_id, owner_user_id) DEFERRABLE INITIALLY DEFERRED;

CREATE TABLE zones (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Creation order, which is the display order.
  sequence_number integer GENERATED ALWAYS AS IDENTITY,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  name text NOT NULL,
  kind zone_kind NOT NULL,
  UNIQUE (site_id, id)
);
CREATE UNIQUE INDEX zones_unique_name ON zones (site_id, lower(name));

-- The gazetteer. The search columns hold normalized words, each preceded by a space.
CREATE TABLE places (
  name text NOT NULL,
  region text,
  country text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  population integer NOT NULL,
  search_name text COLLATE "C" NOT NULL,
  -- The words of the name, region and country.
  search_text text COLLATE "C" NOT NULL
);
CREATE INDEX ON places (search_name);
CREATE INDEX ON places (lat, lon);
