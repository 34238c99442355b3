CREATE TABLE availability_slots (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL DEFAULT app.user_id() REFERENCES users ON DELETE CASCADE,
  weekday smallint NOT NULL,
  start_min smallint NOT NULL,
  end_min smallint NOT NULL,
  stamps app.stamps NOT NULL,
  CONSTRAINT within_one_day
    CHECK (weekday BETWEEN 0 AND 6 AND 0 <= start_min AND start_min < end_min AND end_min <= 1440)
);
CREATE INDEX ON availability_slots (user_id);
ALTER TABLE availability_slots ENABLE ROW LEVEL SECURITY;
