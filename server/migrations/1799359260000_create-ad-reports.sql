-- Up Migration
CREATE TABLE ad_reports (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  received_at timestamptz NOT NULL DEFAULT now(),
  ad_id text NOT NULL,
  reason text NOT NULL
);

CREATE INDEX ad_reports_received_at_index ON ad_reports (received_at);

-- Down Migration
DROP TABLE ad_reports;
