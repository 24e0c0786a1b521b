-- Up Migration

-- The critical alerts that are pushed again unless they are acknowledged or resolved first.
CREATE TABLE alert_repeats (
  alert_id uuid PRIMARY KEY REFERENCES alerts ON DELETE CASCADE,
  repeat_count integer NOT NULL DEFAULT 0,
  due_at timestamptz NOT NULL
);
CREATE INDEX ON alert_repeats (due_at);
