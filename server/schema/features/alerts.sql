-- An alert is deleted only by a write that has already drawn its RV's revision, or along with its one reader.
CREATE TRIGGER touch_return_visit AFTER INSERT OR UPDATE ON alerts FOR EACH ROW
EXECUTE FUNCTION private.touch_return_visit();

CREATE FUNCTION private.withdraw_lapse_alerts() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  -- A met visit ends a lapse even when it arrives so late that the next has begun.
  IF NEW.status IN ('active', 'archived')
    OR left(NEW.last_met_at, 10)::date >= private.dormant_on(OLD.last_met_at, OLD.created_on)
  THEN
    DELETE FROM alerts WHERE rv_id = NEW.id AND kind IN ('dormant', 'inactive');
  ELSIF NEW.status = 'dormant' THEN
    DELETE FROM alerts WHERE rv_id = NEW.id AND kind = 'inactive';
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER withdraw_lapse_alerts AFTER UPDATE OF status, archived, last_met_at, owner_id ON return_visits
FOR EACH ROW WHEN (OLD.status <> 'active')
EXECUTE FUNCTION private.withdraw_lapse_alerts();
