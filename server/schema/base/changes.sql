-- What the generated write_ functions build on. Each takes a set of changes to one table, with one operation and no
-- record twice, and runs as the caller, so policies and column grants decide. It answers how many records it wrote.
-- Creates whose ids are all taken go on as updates: the caller's own record is merged, and another's is not found.

-- `names` are the keys of `fields`. The last two say what its author had seen: see server/src/sync/seen.ts.
CREATE TYPE app.change AS (
  change_id uuid, op text, entity text, id uuid, fields jsonb, names text[], stamp timestamptz,
  saw jsonb, seen_until timestamptz
);

-- A plan is kept for sets of every size. The condition holds for all, but makes the planner expect one row, and so
-- find each record by its key instead of scanning.
CREATE FUNCTION app.each(changes app.change[]) RETURNS SETOF app.change
LANGUAGE sql IMMUTABLE AS $$
  SELECT * FROM unnest(changes) WHERE op = changes[1].op
$$;

-- A stamp well into the future dates from a server clock that has since been put right, and protects nothing.
CREATE FUNCTION app.is_later(stored text, stamp text) RETURNS boolean LANGUAGE sql STABLE
RETURN (stamp COLLATE "C" < stored) IS TRUE AND stored::timestamptz < app.now() + interval '1 minute';

CREATE FUNCTION app.stamps_of(change app.change) RETURNS jsonb LANGUAGE sql STABLE
RETURN jsonb_object((change).names, array_fill(app.instant((change).stamp), ARRAY[cardinality((change).names)]));

-- The fields that beat what is stored, with the row's new stamps. On equal stamps the later arrival wins.
-- A loop over so few fields is several times quicker than starting a query.
CREATE FUNCTION app.winning_fields(change app.change, stamps jsonb) RETURNS jsonb
LANGUAGE plpgsql STABLE AS $$
DECLARE
  won jsonb := app.stamps_of(change);
  name text;
BEGIN
  FOREACH name IN ARRAY change.names LOOP
    IF app.is_later(stamps ->> name, won ->> name) THEN
      change.fields := change.fields - name;
      won := won - name;
    END IF;
  END LOOP;
  RETURN change.fields || jsonb_build_object('stamps', stamps || won);
END $$;
