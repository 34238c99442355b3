-- Decided on each use, because a backup may be restored to a server with other zone data.
CREATE FUNCTION private.zone_of(person users) RETURNS text
LANGUAGE plpgsql STABLE AS $$
BEGIN
  -- PostgreSQL would take a bare name such as IST for an abbreviation of its own.
  IF strpos(person.time_zone, '/') = 0 THEN
    RETURN person.fallback_zone;
  END IF;
  BEGIN
    RETURN CASE WHEN isfinite(now() AT TIME ZONE person.time_zone) THEN person.time_zone END;
  EXCEPTION WHEN invalid_parameter_value THEN
    RETURN person.fallback_zone;
  END;
END $$;

CREATE FUNCTION private.day_in(zone text, moment timestamptz DEFAULT app.now()) RETURNS date LANGUAGE sql STABLE
RETURN (moment AT TIME ZONE zone)::date;

CREATE FUNCTION private.start_of(day date, zone text) RETURNS timestamptz LANGUAGE sql STABLE
RETURN day::timestamp AT TIME ZONE zone;

-- A loan runs to the end of its last day, on its owner's clock.
CREATE FUNCTION private.end_of_loan(last_day date, owner users) RETURNS timestamptz LANGUAGE sql STABLE
RETURN private.start_of(last_day + 1, private.zone_of(owner));

CREATE FUNCTION private.today_for(person uuid) RETURNS date
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (SELECT private.day_in(private.zone_of(users)) FROM users WHERE id = person);
END $$;

-- These three restate statusOn in rules, and a test holds the two equal.
CREATE FUNCTION private.dormant_on(last_met_at text, created_on date) RETURNS date LANGUAGE sql STABLE
RETURN coalesce(left(last_met_at, 10)::date, created_on) + 30;

CREATE FUNCTION private.inactive_on(last_met_at text, created_on date) RETURNS date LANGUAGE sql STABLE
RETURN coalesce(left(last_met_at, 10)::date, created_on) + 90;

CREATE FUNCTION private.status_on(archived boolean, last_met_at text, created_on date, today date) RETURNS app.status
LANGUAGE sql STABLE
RETURN CASE
  WHEN archived THEN 'archived'::app.status
  WHEN today >= private.inactive_on(last_met_at, created_on) THEN 'inactive'
  WHEN today >= private.dormant_on(last_met_at, created_on) THEN 'dormant'
  ELSE 'active'
END;
