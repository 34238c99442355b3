CREATE FUNCTION private.limit_notes() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF (SELECT count(*) FROM intervention_notes WHERE rv_id = NEW.rv_id) > 500 THEN
    PERFORM app.refuse(409, 'limit_reached.notes', params => '{"limit": 500}');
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
