CREATE TABLE intervention_notes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  rv_id uuid NOT NULL REFERENCES return_visits ON DELETE CASCADE,
  overseer_id uuid DEFAULT app.user_id() REFERENCES users ON DELETE SET NULL,
  text varchar(2000) NOT NULL CHECK (btrim(text) <> ''),
  created_at timestamptz NOT NULL DEFAULT app.now(),
  stamps app.stamps NOT NULL
);
CREATE INDEX ON intervention_notes (rv_id);
CREATE INDEX ON intervention_notes (overseer_id);

ALTER TABLE intervention_notes ENABLE ROW LEVEL SECURITY;
CREATE POLICY read_in_sight ON intervention_notes FOR SELECT TO rv_member
USING (EXISTS (SELECT FROM return_visits rv WHERE rv.id = rv_id OFFSET 0));
CREATE POLICY add_as_overseer ON intervention_notes FOR INSERT TO rv_member WITH CHECK (
  EXISTS (SELECT FROM return_visits rv WHERE rv.id = rv_id AND group_id = (SELECT app.overseen_group()))
);
CREATE POLICY correct_own ON intervention_notes FOR UPDATE TO rv_member USING (
  overseer_id = app.user_id()
  AND EXISTS (SELECT FROM return_visits rv WHERE rv.id = rv_id AND group_id = (SELECT app.overseen_group()))
);
CREATE POLICY delete_own ON intervention_notes FOR DELETE TO rv_member USING (
  overseer_id = app.user_id()
  AND EXISTS (SELECT FROM return_visits rv WHERE rv.id = rv_id AND group_id = (SELECT app.overseen_group()))
);
GRANT SELECT, DELETE, INSERT (id, rv_id, text, created_at, stamps), UPDATE (text, stamps)
ON intervention_notes TO rv_member;

CREATE FUNCTION private.limit_notes() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF (SELECT count(*) FROM intervention_notes WHERE rv_id = NEW.rv_id) > 500 THEN
    PERFORM app.refuse(409, 'limit_reached', 'A return visit can hold up to 500 notes. Delete an old one first.');
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER refuse_deleted BEFORE INSERT ON intervention_notes FOR EACH ROW
EXECUTE FUNCTION private.refuse_deleted();
CREATE TRIGGER keep_deleted BEFORE DELETE ON intervention_notes FOR EACH ROW
WHEN (app.is_direct_write()) EXECUTE FUNCTION private.keep_deleted();
CREATE TRIGGER limit_notes AFTER INSERT ON intervention_notes FOR EACH ROW EXECUTE FUNCTION private.limit_notes();
CREATE TRIGGER touch_return_visit AFTER INSERT OR UPDATE OR DELETE ON intervention_notes FOR EACH ROW
EXECUTE FUNCTION private.touch_return_visit();
