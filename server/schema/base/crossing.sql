-- What the generated write_ functions do about changes that cross. `texts` holds a row's typed fields, each as
-- [name, column, value].

-- Restates fingerprintOf in rules.
CREATE FUNCTION app.fingerprint(row_id uuid, field text, typed text) RETURNS text LANGUAGE sql STABLE
RETURN left(encode(sha256(convert_to(row_id::text || ' ' || field || ' ' || typed, 'UTF8')), 'hex'), 16);

-- A crossed text is settled by any change whose author had it before them.
CREATE FUNCTION app.unsettled(change app.change, row_id uuid, crossed jsonb) RETURNS jsonb
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (
    SELECT jsonb_agg(kept) FROM jsonb_array_elements(crossed) kept
    WHERE (change.saw ? app.fingerprint(row_id, kept ->> 'field', kept ->> 'text')) IS NOT TRUE
  );
END $$;

-- A row's crossed texts once a change is merged. The change's own text is kept where it loses, since the winner cannot
-- have seen it. The stored text is kept where it loses unseen.
CREATE FUNCTION app.crossed_after(change app.change, stamps jsonb, crossed jsonb, texts text[]) RETURNS jsonb
LANGUAGE plpgsql STABLE AS $$
DECLARE
  stamp text := app.instant(change.stamp);
  typed text[];
  stored text;
  given text;
  stored_at text;
  winner text;
  loser jsonb;
BEGIN
  IF crossed IS NOT NULL THEN
    crossed := app.unsettled(change, change.id, crossed);
  END IF;
  FOREACH typed SLICE 1 IN ARRAY texts LOOP
    CONTINUE WHEN NOT change.fields ? typed[2];
    stored := coalesce(typed[3], '');
    given := coalesce(change.fields ->> typed[2], '');
    stored_at := stamps ->> typed[2];
    CONTINUE WHEN given = stored;

    winner := given;
    loser := NULL;
    IF app.is_later(stored_at, stamp) THEN
      winner := stored;
      loser := jsonb_build_object('field', typed[1], 'text', given, 'at', stamp);
    ELSIF stored_at::timestamptz > change.seen_until
      AND (change.saw ? app.fingerprint(change.id, typed[1], stored)) IS NOT TRUE
    THEN
      loser := jsonb_build_object('field', typed[1], 'text', stored, 'at', stored_at);
    END IF;

    IF crossed IS NOT NULL THEN
      SELECT jsonb_agg(kept) INTO crossed FROM jsonb_array_elements(crossed) kept
      WHERE (kept ->> 'field' = typed[1] AND kept ->> 'text' IN (winner, loser ->> 'text')) IS NOT TRUE;
    END IF;
    IF loser ->> 'text' <> '' THEN
      crossed := coalesce(crossed, '[]') || loser;
    END IF;
  END LOOP;

  -- The refused change stays with its author, so the limit loses nothing.
  IF jsonb_array_length(crossed) > 20 THEN
    PERFORM app.refuse(409, 'limit_reached.crossed', params => '{"limit": 20}');
  END IF;
  RETURN crossed;
END $$;

-- Whether a delete would take with it something that its author could not know of: anything written after `made`,
-- or a record or text that they do not say they saw.
CREATE FUNCTION app.is_news(change app.change, made timestamptz, row_id uuid, stamps jsonb, crossed jsonb, texts text[])
RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
DECLARE
  typed text[];
BEGIN
  IF EXISTS (SELECT FROM jsonb_each_text(stamps) WHERE app.is_later(value, app.instant(made))) THEN
    RETURN true;
  ELSIF change.saw IS NULL THEN
    RETURN false;
  END IF;
  FOREACH typed SLICE 1 IN ARRAY texts LOOP
    IF typed[3] <> '' AND NOT change.saw ? app.fingerprint(row_id, typed[1], typed[3]) THEN
      RETURN true;
    END IF;
  END LOOP;
  RETURN NOT change.saw ? row_id::text OR app.unsettled(change, row_id, crossed) IS NOT NULL;
END $$;

CREATE FUNCTION app.is_asked_about_since(wanted uuid, made timestamptz) RETURNS boolean LANGUAGE sql STABLE
RETURN EXISTS (
  SELECT FROM (
    SELECT created_at FROM transfers WHERE rv_id = wanted
    UNION ALL SELECT created_at FROM partner_requests WHERE rv_id = wanted
  ) asked
  WHERE app.is_later(app.instant(created_at), app.instant(made))
);
