-- Minutes from the start of the week, so that times which overlap merge as ranges do.
CREATE FUNCTION private.in_week(weekday int, start_min int, end_min int) RETURNS int4range LANGUAGE sql IMMUTABLE
RETURN int4range(weekday * 1440 + start_min, weekday * 1440 + end_min);

CREATE FUNCTION private.minutes_in(times int4multirange) RETURNS float8 LANGUAGE sql IMMUTABLE
RETURN (SELECT coalesce(sum(upper(part) - lower(part)), 0) FROM unnest(times) part);

-- The haversine formula. Null when either pin is missing. Squaring an unrounded difference could underflow.
CREATE FUNCTION private.km_between(lat1 float8, lng1 float8, lat2 float8, lng2 float8) RETURNS float8
LANGUAGE sql IMMUTABLE STRICT
RETURN 2 * 6371 * asin(least(1, sqrt(
  sind(round((lat2 - lat1)::numeric, 9) / 2) ^ 2
  + cosd(lat1) * cosd(lat2) * sind(round((lng2 - lng1)::numeric, 9) / 2) ^ 2
)));

-- PartnerFit in rules: all that is disclosed of the members' pins, free times and languages.
CREATE FUNCTION app.partner_fits(for_rv uuid)
RETURNS TABLE ("userId" uuid, "displayName" text, "distanceKm" float8, overlap float8, "sharesLanguage" boolean,
  "availabilityKnown" boolean)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  rv return_visits := private.tended_return_visit(for_rv);
  best int4multirange := (
    SELECT range_agg(private.in_week(weekday, "startMin", "endMin"))
    FROM jsonb_to_recordset(rv.best_times) AS best_time (weekday int, "startMin" int, "endMin" int)
  );
BEGIN
  RETURN QUERY
  SELECT member.id, member.display_name::text,
    private.km_between(rv.lat, rv.lng, member.home_lat, member.home_lng),
    private.minutes_in(best * free.times) / nullif(private.minutes_in(best), 0),
    -- pt-BR and pt understand each other.
    split_part(rv.language, '-', 1) IN (SELECT split_part(code, '-', 1) FROM unnest(member.languages) code) IS TRUE,
    free.times IS NOT NULL
  FROM users member, LATERAL (
    SELECT range_agg(private.in_week(weekday, start_min, end_min)) AS times
    FROM availability_slots WHERE user_id = member.id
  ) free
  WHERE member.group_id = rv.group_id AND member.membership = 'active' AND member.id <> app.user_id();
END $$;
