-- Up Migration
CREATE TABLE events (
  id uuid PRIMARY KEY,
  install_id uuid NOT NULL,
  occurred_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now(),
  name text NOT NULL,
  properties jsonb NOT NULL
);

CREATE INDEX events_received_at_index ON events (received_at);

-- Down Migration
DROP TABLE events;
