CREATE FUNCTION private.limit_notes() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF EXISTS (SELECT FROM written WHERE (SELECT count(*) FROM intervention_notes WHERE rv_id = written.rv_id) > 500) THEN
    PERFORM app.refuse(409, 'limit_reached.notes', params => '{"limit": 500}');
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER admit AFTER INSERT ON intervention_notes REFERENCING NEW TABLE AS written
EXECUTE FUNCTION private.refuse_deleted();
CREATE TRIGGER keep_deleted BEFORE DELETE ON intervention_notes FOR EACH ROW
WHEN (app.is_direct_write()) EXECUTE FUNCTION private.keep_deleted();
CREATE TRIGGER limit_notes AFTER INSERT ON intervention_notes REFERENCING NEW TABLE AS written
EXECUTE FUNCTION private.limit_notes();
CREATE TRIGGER touch_return_visit AFTER INSERT OR UPDATE OR DELETE ON intervention_notes FOR EACH ROW
EXECUTE FUNCTION private.touch_return_visit();

-- The owner's no to a request to delete. The note stays, as an ordinary one.
CREATE FUNCTION app.keep_return_visit(for_rv uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  caller users := private.take_turn();
  rv return_visits := private.owned_return_visit(for_rv);
BEGIN
  PERFORM private.tell(note.overseer_id, 'not_deleted', rv.group_id, caller.id, note.id)
  FROM intervention_notes note JOIN users author ON author.id = note.overseer_id
  WHERE rv_id = rv.id AND asks_to_delete AND author.role = 'overseer' AND author.id <> caller.id;
  UPDATE intervention_notes SET asks_to_delete = false WHERE rv_id = rv.id AND asks_to_delete;
END $$;
