-- A month's figures are reported, so every device must go on counting an RV that was transferred or deleted.
-- A share holds months and numbers, and only of what that publisher did themselves.

CREATE FUNCTION private.kept_key_of(rv_id uuid) RETURNS text LANGUAGE sql IMMUTABLE RETURN right(rv_id::text, 12);

-- As shareOf in rules/src/month.ts, for everyone who has a share in the RV.
CREATE FUNCTION private.shares_in(rv return_visits) RETURNS TABLE (user_id uuid, share jsonb)
LANGUAGE sql STABLE AS $$
  SELECT user_id, jsonb_object_agg(month, counts) FROM (
    SELECT user_id, month, jsonb_strip_nulls(jsonb_build_object(
      'added', max(1) FILTER (WHERE deed = 'added'),
      'met', max(1) FILTER (WHERE deed = 'met'),
      'studies', max(1) FILTER (WHERE deed = 'met' AND is_study),
      'notHome', sum(1) FILTER (WHERE deed = 'not_home')
    )) AS counts
    FROM (
      SELECT publisher_id, left(visited_at, 7), outcome::text, is_study FROM visits
      WHERE rv_id = rv.id AND outcome <> 'declined'
      UNION ALL (
        SELECT first_owner, to_char(rv.created_on, 'YYYY-MM'), 'added', false FROM (
          SELECT from_id, created_at FROM transfers WHERE rv_id = rv.id AND kind = 'permanent' AND state = 'completed'
          UNION ALL SELECT rv.owner_id, 'infinity'
        ) owners (first_owner, until) ORDER BY until LIMIT 1
      )
    ) deeds (user_id, month, deed, is_study)
    WHERE user_id IS NOT NULL GROUP BY user_id, month
  ) months GROUP BY user_id
$$;

-- A month that is stored already is one in which the publisher stopped counting this RV. An empty share stands for
-- every month.
CREATE FUNCTION private.keep_shares() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO private.kept_shares AS kept SELECT user_id, private.kept_key_of(OLD.id), share FROM private.shares_in(OLD)
  ON CONFLICT (user_id, rv_key) DO UPDATE SET share = excluded.share || kept.share WHERE kept.share <> '{}';
  RETURN OLD;
END $$;

CREATE TRIGGER keep_shares BEFORE DELETE ON return_visits FOR EACH ROW EXECUTE FUNCTION private.keep_shares();

-- The caller's shares in RVs that are deleted or another's. Nothing tells the two apart, not even their order.
CREATE FUNCTION app.kept_shares() RETURNS TABLE (rv_key text, share jsonb)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT rv_key, CASE kept.share WHEN '{}' THEN '{}' ELSE coalesce(live.share, '{}') || coalesce(kept.share, '{}') END
  FROM (
    SELECT private.kept_key_of(rv.id) AS rv_key, share FROM return_visits rv, private.shares_in(rv)
    WHERE user_id = app.user_id() AND rv.owner_id <> app.user_id() AND rv.id = ANY (ARRAY(
      SELECT rv_id FROM visits WHERE publisher_id = app.user_id()
      UNION SELECT rv_id FROM transfers WHERE from_id = app.user_id()
    ))
  ) live
  FULL JOIN (SELECT rv_key, share FROM private.kept_shares WHERE user_id = app.user_id()) kept USING (rv_key)
  ORDER BY rv_key
$$;

-- Takes these RVs out of one figure of one month or, with neither, out of them all. It passes over other keys.
CREATE FUNCTION app.stop_counting(rv_keys text[], month text DEFAULT NULL, figure text DEFAULT NULL) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM private.take_turn();
  INSERT INTO private.kept_shares AS kept
  SELECT app.user_id(), rv_key, CASE WHEN month IS NULL THEN '{}'
    ELSE jsonb_build_object(month, (share -> month) || jsonb_build_object(figure, 0)) END
  FROM app.kept_shares() WHERE rv_key = ANY (rv_keys) AND (month IS NULL OR share -> month ? figure)
  ON CONFLICT (user_id, rv_key) DO UPDATE
  SET share = CASE WHEN month IS NULL THEN '{}' ELSE kept.share || excluded.share END;
END $$;
