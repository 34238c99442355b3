CREATE FUNCTION private.after_slot_write() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF TG_OP = 'INSERT' AND (SELECT count(*) FROM availability_slots WHERE user_id = NEW.user_id) > 168 THEN
    PERFORM app.refuse(409, 'limit_reached.free_times', params => '{"limit": 168}');
  END IF;
  UPDATE users SET changed_at = app.now() WHERE id = coalesce(NEW.user_id, OLD.user_id);
  RETURN NULL;
END $$;

CREATE TRIGGER admit AFTER INSERT ON availability_slots REFERENCING NEW TABLE AS written
EXECUTE FUNCTION private.refuse_deleted();
CREATE TRIGGER keep_deleted BEFORE DELETE ON availability_slots FOR EACH ROW
WHEN (app.is_direct_write()) EXECUTE FUNCTION private.keep_deleted();
CREATE TRIGGER after_write AFTER INSERT OR UPDATE OR DELETE ON availability_slots FOR EACH ROW
WHEN (app.is_direct_write()) EXECUTE FUNCTION private.after_slot_write();
