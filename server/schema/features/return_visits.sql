-- Keeps true the columns that follow from others.
CREATE FUNCTION private.derive_return_visit() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  owner users;
  zone text;
BEGIN
  SELECT * INTO owner FROM users WHERE id = NEW.owner_id;
  zone := private.zone_of(owner);
  NEW.holder_id := coalesce(NEW.holder_id, NEW.owner_id);
  NEW.group_id := CASE WHEN owner.membership = 'active' THEN owner.group_id END;
  NEW.created_on := coalesce(NEW.created_on, private.day_in(zone, NEW.created_at));
  NEW.status := private.status_on(NEW.archived, NEW.last_met_at, NEW.created_on, private.day_in(zone));
  NEW.review_at := least(NEW.review_at, private.start_of(private.dormant_on(NEW.last_met_at, NEW.created_on), zone));
  RETURN NEW;
END $$;

CREATE TRIGGER derive BEFORE INSERT ON return_visits FOR EACH ROW EXECUTE FUNCTION private.derive_return_visit();
CREATE TRIGGER derive_again BEFORE UPDATE OF owner_id, holder_id, group_id, archived, last_met_at, created_on
ON return_visits FOR EACH ROW WHEN (
  (NEW.owner_id, NEW.holder_id, NEW.group_id, NEW.archived, NEW.created_on)
  IS DISTINCT FROM (OLD.owner_id, OLD.holder_id, OLD.group_id, OLD.archived, OLD.created_on)
  OR (
    NEW.last_met_at IS DISTINCT FROM OLD.last_met_at
    -- The usual visit: an RV that is active, and not yet due for review, stays so when it is met again.
    AND (NEW.last_met_at > OLD.last_met_at AND NEW.status = 'active' AND NEW.review_at > app.now()) IS NOT TRUE
  )
) EXECUTE FUNCTION private.derive_return_visit();
-- For a write that has drawn no revision itself. The job's timetable is nothing that a phone holds.
-- Triggers run by name, and this one must see the row before it is derived.
CREATE TRIGGER begin_revision BEFORE UPDATE ON return_visits FOR EACH ROW
WHEN (NEW.revision = OLD.revision AND (NEW.review_at IS NOT DISTINCT FROM OLD.review_at OR NEW.status <> OLD.status))
EXECUTE FUNCTION private.draw_revision();
CREATE TRIGGER admit AFTER INSERT ON return_visits REFERENCING NEW TABLE AS written
EXECUTE FUNCTION private.refuse_deleted();
CREATE TRIGGER keep_deleted BEFORE DELETE ON return_visits FOR EACH ROW
WHEN (app.is_direct_write()) EXECUTE FUNCTION private.keep_deleted();
