-- The admin is the one who knows whom to tell. To anyone else, backups never fail.
CREATE FUNCTION app.backups_failing() RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN app.administered_group() IS NOT NULL AND EXISTS (SELECT FROM private.backups WHERE failing_from <= app.now());
END $$;
