-- Keeps true the columns that follow from others.
CREATE FUNCTION private.derive_return_visit() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  owner users;
  zone text;
BEGIN
  -- The job's timetable is nothing that a phone holds.
  IF NEW.review_at IS DISTINCT FROM OLD.review_at AND NEW.status = OLD.status THEN
    RETURN NEW;
  END IF;
  NEW.revision := app.new_revision();
  NEW.changed_at := app.now();
  IF (NEW.owner_id, NEW.holder_id, NEW.group_id, NEW.archived, NEW.last_met_at, NEW.created_on)
    IS NOT DISTINCT FROM (OLD.owner_id, OLD.holder_id, OLD.group_id, OLD.archived, OLD.last_met_at, OLD.created_on)
  THEN
    RETURN NEW;
  END IF;

  SELECT * INTO owner FROM users WHERE id = NEW.owner_id;
  zone := private.zone_of(owner);
  NEW.holder_id := coalesce(NEW.holder_id, NEW.owner_id);
  NEW.group_id := CASE WHEN owner.membership = 'active' THEN owner.group_id END;
  NEW.created_on := coalesce(NEW.created_on, private.day_in(zone, NEW.created_at));
  NEW.status := private.status_on(NEW.archived, NEW.last_met_at, NEW.created_on, private.day_in(zone));
  NEW.review_at := least(NEW.review_at, private.start_of(private.dormant_on(NEW.last_met_at, NEW.created_on), zone));
  RETURN NEW;
END $$;

CREATE TRIGGER derive BEFORE INSERT OR UPDATE ON return_visits FOR EACH ROW
EXECUTE FUNCTION private.derive_return_visit();
CREATE TRIGGER refuse_deleted BEFORE INSERT ON return_visits FOR EACH ROW
EXECUTE FUNCTION private.refuse_deleted();
CREATE TRIGGER keep_deleted BEFORE DELETE ON return_visits FOR EACH ROW
WHEN (app.is_direct_write()) EXECUTE FUNCTION private.keep_deleted();
