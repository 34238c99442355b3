-- What people are told, their read marks, and how long both are kept. access.sql says who reads it.

CREATE TRIGGER draw_revision BEFORE UPDATE ON news FOR EACH ROW EXECUTE FUNCTION private.draw_revision();

-- The limit is for each kind, so that nobody can push out news of one sort with a flood of another.
CREATE FUNCTION private.limit_news() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM news WHERE id = ANY (ARRAY(
    SELECT id FROM news WHERE user_id = NEW.user_id AND kind = NEW.kind ORDER BY created_at DESC OFFSET 500
  ));
  RETURN NULL;
END $$;

CREATE TRIGGER limit_news AFTER INSERT ON news FOR EACH ROW WHEN (NEW.kind <> 'note')
EXECUTE FUNCTION private.limit_news();

-- What people did themselves comes already read.
CREATE FUNCTION private.tell(
  reader uuid, what app.news_kind, in_group uuid, other uuid, subject uuid DEFAULT NULL
) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO news (user_id, kind, group_id, other_id, subject_id, read_at)
  SELECT reader, what, in_group, other, subject, CASE WHEN reader = app.user_id() THEN app.now() END
  WHERE private.is_active_in(reader, in_group);
END $$;

-- Ids that are not the caller's are passed over, like those that have gone.
CREATE FUNCTION app.mark_read(news_ids uuid[]) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM app.take_turn();
  UPDATE news SET read_at = app.now() WHERE id = ANY (news_ids) AND read_at IS NULL;
END $$;

-- A transfer or an invitation is news at each step, with no row here. So its read mark is a row of its own.
CREATE FUNCTION app.mark_seen(cards text[]) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  caller users := private.take_turn();
BEGIN
  INSERT INTO news (user_id, kind, card, read_at)
  SELECT caller.id, 'seen', card, app.now()
  FROM (SELECT unnest(cards) EXCEPT SELECT card FROM news WHERE user_id = caller.id AND kind = 'seen') unmarked (card);
END $$;

-- An unread note waits for as long as the note stands.
CREATE FUNCTION private.forget_old_news(batch_size int) RETURNS boolean
LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM news WHERE id = ANY (ARRAY(
    SELECT id FROM news
    WHERE read_at < app.now() - interval '30 days' OR (kind <> 'note' AND created_at < app.now() - interval '400 days')
    LIMIT batch_size FOR UPDATE SKIP LOCKED
  ));
  RETURN FOUND;
END $$;
