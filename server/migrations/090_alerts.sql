CREATE TYPE app.alert_kind AS ENUM ('dormant', 'inactive', 'transfer_due', 'suggestion');

-- No text is stored: an alert's message follows from its kind.
CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  rv_id uuid NOT NULL REFERENCES return_visits ON DELETE CASCADE,
  kind app.alert_kind NOT NULL,
  transfer_id uuid REFERENCES transfers ON DELETE CASCADE,
  read_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT app.now(),
  stamps app.stamps NOT NULL,
  CONSTRAINT raised_once UNIQUE NULLS NOT DISTINCT (rv_id, user_id, kind, transfer_id)
);
CREATE INDEX ON alerts (user_id);
CREATE INDEX ON alerts (transfer_id) WHERE transfer_id IS NOT NULL;

ALTER TABLE alerts ENABLE ROW LEVEL SECURITY;
CREATE POLICY read_own ON alerts FOR SELECT TO rv_member
USING (user_id = app.user_id() AND EXISTS (SELECT FROM return_visits rv WHERE rv.id = rv_id OFFSET 0));
CREATE POLICY mark_own ON alerts FOR UPDATE TO rv_member
USING (user_id = (SELECT app.user_id()) AND EXISTS (SELECT FROM return_visits rv WHERE rv.id = rv_id));
GRANT SELECT, UPDATE (read_at, stamps) ON alerts TO rv_member;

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
