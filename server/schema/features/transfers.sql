CREATE TRIGGER derive BEFORE INSERT OR UPDATE ON transfers FOR EACH ROW EXECUTE FUNCTION private.derive_addressed();
CREATE TRIGGER date_step BEFORE UPDATE OF state, owner_approved_at ON transfers FOR EACH ROW
EXECUTE FUNCTION private.date_step();
CREATE TRIGGER touch_return_visit AFTER INSERT OR UPDATE ON transfers FOR EACH ROW
EXECUTE FUNCTION private.touch_return_visit();

-- Counted for each sender, so that nobody can use up another's share.
CREATE FUNCTION private.limit_transfers() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF (
    SELECT count(*) FROM transfers
    WHERE rv_id = NEW.rv_id AND coalesce(suggested_by, from_id) = coalesce(NEW.suggested_by, NEW.from_id)
  ) > 5000 THEN
    PERFORM app.refuse(409, 'limit_reached.transfers', params => '{"limit": 5000}');
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER limit_transfers AFTER INSERT ON transfers FOR EACH ROW EXECUTE FUNCTION private.limit_transfers();

-- One whose last day has passed is over, whether or not the job has said so yet.
CREATE FUNCTION private.has_open_transfer(rv return_visits) RETURNS boolean LANGUAGE sql STABLE
RETURN EXISTS (
  SELECT FROM transfers
  WHERE rv_id = rv.id AND private.is_live(state, kind) AND owner_approved_at IS NOT NULL
    AND (ends_at IS NULL OR ends_at >= private.today_for(from_id))
);

CREATE FUNCTION private.require_no_open_transfer(rv return_visits) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  IF private.has_open_transfer(rv) THEN
    PERFORM app.refuse(409, 'transfer_open.return_visit');
  END IF;
END $$;
