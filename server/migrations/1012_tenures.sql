-- When someone looked after an RV that was handed to them or by them, so that a visit made then can arrive late.
CREATE TABLE private.tenures (
  rv_id uuid NOT NULL REFERENCES return_visits ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  began_at timestamptz NOT NULL,
  -- Null until the RV changes hands again.
  ended_at timestamptz
);
CREATE INDEX ON private.tenures (rv_id);
CREATE INDEX ON private.tenures (user_id);
ALTER TABLE private.tenures ENABLE ROW LEVEL SECURITY;

-- A transfer that was completed earlier began with its introduction, and ended with its last step or its last day.
WITH handed AS (
  SELECT t.*, coalesce((
    SELECT min(created_at) FROM visits
    WHERE rv_id = t.rv_id AND is_introduction AND partner_id = t.to_id AND created_at >= t.created_at
  ), t.created_at) AS introduced_at
  FROM transfers t WHERE state IN ('completed', 'returned')
), given AS (
  SELECT * FROM handed WHERE kind = 'permanent'
), tenures (rv_id, user_id, group_id, began_at, ended_at) AS (
  SELECT rv_id, to_id, group_id, introduced_at, CASE WHEN state = 'returned' THEN
    least(updated_at, (ends_at + 1)::timestamp AT TIME ZONE coalesce((SELECT fallback_zone FROM users WHERE id = from_id), 'GMT'))
  END
  FROM handed WHERE kind = 'temporary'
  UNION ALL
  SELECT rv_id, from_id, group_id,
    lag(introduced_at, 1, '-infinity') OVER (PARTITION BY rv_id ORDER BY introduced_at), introduced_at
  FROM given
  UNION ALL
  SELECT rv_id, owner_id, rv.group_id, max(introduced_at), NULL
  FROM given JOIN return_visits rv ON rv.id = rv_id GROUP BY rv_id, owner_id, rv.group_id
)
INSERT INTO private.tenures
SELECT rv_id, user_id, began_at, ended_at FROM tenures JOIN users ON users.id = user_id
WHERE ended_at IS NULL OR (users.group_id = tenures.group_id AND membership = 'active');
