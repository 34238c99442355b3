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
CREATE POLICY keep_own ON availability_slots TO rv_member USING (user_id = app.user_id());
GRANT SELECT, DELETE,
  INSERT (id, weekday, start_min, end_min, stamps),
  UPDATE (weekday, start_min, end_min, stamps)
ON availability_slots TO rv_member;

CREATE FUNCTION private.after_slot_write() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF TG_OP = 'INSERT' AND (SELECT count(*) FROM availability_slots WHERE user_id = NEW.user_id) > 168 THEN
    PERFORM app.refuse(409, 'limit_reached', 'A week can hold up to 168 free times. Remove one first.');
  END IF;
  UPDATE users SET changed_at = app.now() WHERE id = coalesce(NEW.user_id, OLD.user_id);
  RETURN NULL;
END $$;

CREATE TRIGGER refuse_deleted BEFORE INSERT ON availability_slots FOR EACH ROW
EXECUTE FUNCTION private.refuse_deleted();
CREATE TRIGGER keep_deleted BEFORE DELETE ON availability_slots FOR EACH ROW
WHEN (app.is_direct_write()) EXECUTE FUNCTION private.keep_deleted();
CREATE TRIGGER after_write AFTER INSERT OR UPDATE OR DELETE ON availability_slots FOR EACH ROW
WHEN (app.is_direct_write()) EXECUTE FUNCTION private.after_slot_write();
