CREATE TYPE app.transfer_kind AS ENUM ('temporary', 'permanent');
CREATE TYPE app.transfer_state AS ENUM
  ('proposed', 'accepted', 'introduced', 'completed', 'declined', 'cancelled', 'returned');

-- The recipient reads this row before they may see the RV, so it holds nothing about the householder.
CREATE TABLE transfers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  rv_id uuid NOT NULL REFERENCES return_visits ON DELETE CASCADE,
  -- The group in which it was proposed. The RV may since have left with its owner.
  group_id uuid REFERENCES groups ON DELETE SET NULL,
  from_id uuid REFERENCES users ON DELETE SET NULL,
  from_name varchar(60),
  to_id uuid REFERENCES users ON DELETE SET NULL,
  to_name varchar(60),
  kind app.transfer_kind NOT NULL,
  ends_at date,
  reason varchar(500),
  state app.transfer_state NOT NULL DEFAULT 'proposed',
  suggested_by uuid REFERENCES users ON DELETE SET NULL,
  owner_approved_at timestamptz,
  accepted_on date,
  created_at timestamptz NOT NULL DEFAULT app.now(),
  updated_at timestamptz NOT NULL DEFAULT app.now(),
  revision bigint NOT NULL DEFAULT app.new_revision(),
  CONSTRAINT loans_end CHECK ((kind = 'temporary') = (ends_at IS NOT NULL))
);
CREATE INDEX ON transfers (rv_id);
CREATE INDEX ON transfers (group_id);
CREATE INDEX ON transfers (from_id);
CREATE INDEX ON transfers (to_id);
CREATE INDEX ON transfers (suggested_by) WHERE suggested_by IS NOT NULL;

CREATE FUNCTION private.is_under_way(state app.transfer_state) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN state IN ('proposed', 'accepted', 'introduced');

-- Under way, or a running loan.
CREATE FUNCTION private.is_live(state app.transfer_state, kind app.transfer_kind) RETURNS boolean
LANGUAGE sql IMMUTABLE
RETURN private.is_under_way(state) OR (state = 'completed' AND kind = 'temporary');

-- A suggestion blocks nothing until the owner approves it.
CREATE UNIQUE INDEX one_open_transfer ON transfers (rv_id)
WHERE private.is_live(state, kind) AND owner_approved_at IS NOT NULL;

-- Until the owner approves, the recipient knows nothing of someone else's suggestion, even if they see the RV.
CREATE FUNCTION app.is_kept_from_caller(to_id uuid, suggested_by uuid, owner_approved_at timestamptz) RETURNS boolean
LANGUAGE sql STABLE
RETURN (owner_approved_at IS NULL AND to_id = app.user_id() AND to_id IS DISTINCT FROM suggested_by) IS TRUE;
GRANT EXECUTE ON FUNCTION app.is_kept_from_caller TO rv_member;

-- Members only read. Every step is a function that checks its caller.
ALTER TABLE transfers ENABLE ROW LEVEL SECURITY;
-- Here and on the other small tables, OFFSET 0 spares each statement the start-up of a second plan for the subquery.
-- It is one policy and not two, so that the cheaper half is tried first.
CREATE POLICY read_addressed_or_in_sight ON transfers FOR SELECT TO rv_member USING (
  (to_id = app.user_id() AND group_id = (SELECT app.active_group()) AND owner_approved_at IS NOT NULL)
  OR (
    EXISTS (SELECT FROM return_visits rv WHERE rv.id = rv_id OFFSET 0)
    AND NOT app.is_kept_from_caller(to_id, suggested_by, owner_approved_at)
  )
);
GRANT SELECT ON transfers TO rv_member;

-- Apart from its transfer, because the recipient never reads it, not even once the RV is theirs.
CREATE TABLE suggestion_reasons (
  transfer_id uuid PRIMARY KEY REFERENCES transfers ON DELETE CASCADE,
  reason varchar(500) NOT NULL
);

-- Few transfers have such a reason. As a subquery, this and the policies under it would be set up by every pull.
CREATE FUNCTION app.sees_transfer_to_another(transfer_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (SELECT FROM public.transfers WHERE id = transfer_id AND to_id IS DISTINCT FROM app.user_id());
END $$;
GRANT EXECUTE ON FUNCTION app.sees_transfer_to_another TO rv_member;

ALTER TABLE suggestion_reasons ENABLE ROW LEVEL SECURITY;
CREATE POLICY read_unless_recipient ON suggestion_reasons FOR SELECT TO rv_member
USING (app.sees_transfer_to_another(transfer_id));
GRANT SELECT ON suggestion_reasons TO rv_member;

-- For transfers and partner requests. A name goes when its account does.
CREATE FUNCTION private.derive_addressed() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    NEW.group_id := (SELECT group_id FROM return_visits WHERE id = NEW.rv_id);
  END IF;
  IF NEW.from_id IS DISTINCT FROM OLD.from_id THEN
    NEW.from_name := (SELECT display_name FROM users WHERE id = NEW.from_id);
  END IF;
  IF NEW.to_id IS DISTINCT FROM OLD.to_id THEN
    NEW.to_name := (SELECT display_name FROM users WHERE id = NEW.to_id);
  END IF;
  NEW.revision := app.new_revision();
  NEW.updated_at := app.now();
  RETURN NEW;
END $$;

CREATE TRIGGER derive BEFORE INSERT OR UPDATE ON transfers FOR EACH ROW EXECUTE FUNCTION private.derive_addressed();
CREATE TRIGGER touch_return_visit AFTER INSERT OR UPDATE ON transfers FOR EACH ROW
EXECUTE FUNCTION private.touch_return_visit();

-- Counted for each sender, so that nobody can use up another's share.
CREATE FUNCTION private.limit_transfers() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF (
    SELECT count(*) FROM transfers
    WHERE rv_id = NEW.rv_id AND coalesce(suggested_by, from_id) = coalesce(NEW.suggested_by, NEW.from_id)
  ) > 5000 THEN
    PERFORM app.refuse(409, 'limit_reached', 'You can propose up to 5,000 transfers for one return visit.');
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER limit_transfers AFTER INSERT ON transfers FOR EACH ROW EXECUTE FUNCTION private.limit_transfers();

-- One whose last day has passed is over, whether or not the job has said so yet.
CREATE FUNCTION private.has_open_transfer(rv return_visits) RETURNS boolean LANGUAGE sql STABLE
RETURN EXISTS (
  SELECT FROM transfers
  WHERE rv_id = rv.id AND private.is_live(state, kind) AND owner_approved_at IS NOT NULL
    AND (ends_at IS NULL OR ends_at >= private.today_for(from_id))
);

CREATE FUNCTION private.require_no_open_transfer(rv return_visits) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  IF private.has_open_transfer(rv) THEN
    PERFORM app.refuse(409, 'transfer_open',
      'This return visit has an open transfer. Cancel it or end the loan first.');
  END IF;
END $$;

-- Archiving and deleting are the owner's alone. A column grant cannot say so, since holders have the same role.
CREATE FUNCTION private.guard_putting_away() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF TG_OP = 'UPDATE' AND OLD.owner_id <> app.user_id() THEN
    PERFORM app.refuse(403, 'forbidden', 'Only its owner can archive or restore a return visit.');
  END IF;
  IF TG_OP = 'DELETE' OR (NEW.archived AND NOT OLD.archived) THEN
    PERFORM private.require_no_open_transfer(OLD);
  END IF;
  RETURN coalesce(NEW, OLD);
END $$;

CREATE TRIGGER guard_putting_away BEFORE UPDATE OF archived OR DELETE ON return_visits FOR EACH ROW
WHEN (app.is_direct_write()) EXECUTE FUNCTION private.guard_putting_away();
