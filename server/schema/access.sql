-- Who may see and do what. Every signed-in request runs as rv_member, which can do nothing that is not granted here.
-- The one exception is generated/, which grants each entity's view, write function and writable columns.
-- Sessions and sign-in codes are out of its reach. Only server/src/auth reads them, and keeps each user to their own.
--
-- Each rule is stated once, as a function that the policies and the privileged functions share. The planner inlines
-- those in LANGUAGE sql. A policy passes `(SELECT …)` for a value that should be worked out once per statement, which
-- stays inlined only while the function uses that argument once.

-- ## Who the caller is

-- Policies ask these once per statement, so role and membership are never older than the request. They run as the
-- caller, who may read their own row, and name their schema because a pinned path costs time on every call.
-- After a restore a group is paused: until its admin confirms it, nobody counts as its member or overseer, and its
-- loans are off their RVs (features/restores.sql).
CREATE FUNCTION app.active_group(OUT found_group uuid)
LANGUAGE plpgsql STABLE AS $$
BEGIN
  SELECT group_id INTO found_group FROM public.users WHERE id = app.user_id() AND membership = 'active' AND NOT paused;
END $$;

CREATE FUNCTION app.overseen_group(OUT found_group uuid)
LANGUAGE plpgsql STABLE AS $$
BEGIN
  SELECT group_id INTO found_group FROM public.users
  WHERE id = app.user_id() AND membership = 'active' AND role = 'overseer' AND NOT paused;
END $$;

-- As a subquery, this and the policies under it would be set up by every pull.
CREATE FUNCTION app.administered_group(OUT found_group uuid)
LANGUAGE plpgsql STABLE AS $$
BEGIN
  SELECT id INTO found_group FROM public.groups WHERE created_by = app.user_id();
END $$;

CREATE FUNCTION private.is_admin(person users) RETURNS boolean LANGUAGE sql STABLE
RETURN EXISTS (SELECT FROM groups WHERE id = person.group_id AND created_by = person.id);

CREATE FUNCTION private.is_active_in(member uuid, wanted_group uuid) RETURNS boolean LANGUAGE sql STABLE
RETURN EXISTS (SELECT FROM users WHERE id = member AND group_id = wanted_group AND membership = 'active');

-- For what would reach other members, or tell of them.
CREATE FUNCTION private.require_not_paused() RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  IF (SELECT paused FROM users WHERE id = app.user_id()) THEN
    PERFORM app.refuse(409, 'paused');
  END IF;
END $$;

-- ## Return visits

-- A loan ends by the clock, whether or not the job has run.
CREATE FUNCTION app.borrows(holder_id uuid, loan_ends_at timestamptz) RETURNS boolean LANGUAGE sql STABLE
RETURN holder_id = app.user_id() AND loan_ends_at > app.now();

-- The rule of sight, from which every record under an RV takes its own: its owner, the overseers of its group, and
-- its holder. It is three equalities, so that it runs as three index scans however large the table is.
CREATE FUNCTION app.sees(rv return_visits, caller uuid, overseen_group uuid) RETURNS boolean LANGUAGE sql STABLE
RETURN rv.owner_id = caller OR rv.group_id = overseen_group OR app.borrows(rv.holder_id, rv.loan_ends_at);

-- Whether the caller looks after an RV, as its owner or its holder.
CREATE FUNCTION app.tends(owner_id uuid, holder_id uuid, loan_ends_at timestamptz, caller uuid DEFAULT app.user_id())
RETURNS boolean LANGUAGE sql STABLE
RETURN owner_id = caller OR app.borrows(holder_id, loan_ends_at);

CREATE POLICY read_in_sight ON return_visits FOR SELECT TO rv_member
USING (app.sees(return_visits, (SELECT app.user_id()), (SELECT app.overseen_group())));
CREATE POLICY add_own ON return_visits FOR INSERT TO rv_member WITH CHECK (owner_id = app.user_id());
CREATE POLICY edit_tended ON return_visits FOR UPDATE TO rv_member
USING (app.tends(owner_id, holder_id, loan_ends_at, (SELECT app.user_id())));
CREATE POLICY delete_own ON return_visits FOR DELETE TO rv_member USING (owner_id = app.user_id());
GRANT SELECT, DELETE ON return_visits TO rv_member;

-- For functions that run past the policies.
CREATE FUNCTION private.in_sight(rv return_visits) RETURNS boolean LANGUAGE sql STABLE
RETURN app.sees(rv, app.user_id(), app.overseen_group()) IS TRUE;

CREATE FUNCTION private.seen_return_visit(rv_id uuid) RETURNS return_visits
LANGUAGE plpgsql AS $$
DECLARE
  rv return_visits;
BEGIN
  SELECT * INTO rv FROM return_visits WHERE id = rv_id;
  IF NOT private.in_sight(rv) THEN
    PERFORM app.refuse_unseen();
  END IF;
  RETURN rv;
END $$;

CREATE FUNCTION private.owned_return_visit(rv_id uuid) RETURNS return_visits
LANGUAGE plpgsql AS $$
DECLARE
  rv return_visits := private.seen_return_visit(rv_id);
BEGIN
  IF rv.owner_id <> app.user_id() THEN
    PERFORM app.refuse(403, 'forbidden.change');
  END IF;
  RETURN rv;
END $$;

-- Archiving and deleting are the owner's alone. A column grant cannot say so, since holders have the same role.
CREATE FUNCTION private.guard_putting_away() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF TG_OP = 'UPDATE' AND OLD.owner_id <> app.user_id() THEN
    PERFORM app.refuse(403, 'forbidden.archive');
  END IF;
  IF TG_OP = 'DELETE' OR (NEW.archived AND NOT OLD.archived) THEN
    PERFORM private.require_no_open_transfer(OLD);
  END IF;
  RETURN coalesce(NEW, OLD);
END $$;

CREATE TRIGGER guard_putting_away BEFORE UPDATE OF archived OR DELETE ON return_visits FOR EACH ROW
WHEN (app.is_direct_write()) EXECUTE FUNCTION private.guard_putting_away();

-- ## Visits

-- One lookup for each row that a query finds, so a query should name its RVs. A list of every RV in sight would cost
-- an overseer the whole group for each changed visit.
CREATE POLICY read_in_sight ON visits FOR SELECT TO rv_member
USING (EXISTS (SELECT FROM return_visits rv WHERE rv.id = rv_id));

-- A visit made while the caller looked after an RV may arrive for 14 days after they stopped. Only the policy below
-- asks this, so it gives no sight and no other right.
CREATE FUNCTION app.tended_lately(wanted uuid, made_at timestamptz) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM private.tenures JOIN return_visits rv ON rv.id = rv_id,
      coalesce(ended_at, CASE WHEN holder_id = user_id THEN loan_ends_at END) ended
    WHERE rv_id = wanted AND user_id = app.user_id()
      AND made_at >= began_at AND made_at < ended AND app.now() - ended BETWEEN '0' AND '14 days'
  );
END $$;

CREATE POLICY log_on_tended ON visits FOR INSERT TO rv_member WITH CHECK (
  (SELECT app.tends(owner_id, holder_id, loan_ends_at, (SELECT app.user_id())) FROM return_visits rv WHERE rv.id = rv_id)
  OR app.tended_lately(rv_id, created_at)
);
CREATE POLICY correct_own ON visits FOR UPDATE TO rv_member USING (
  publisher_id = app.user_id()
  AND (SELECT app.tends(owner_id, holder_id, loan_ends_at) FROM return_visits rv WHERE rv.id = rv_id)
);
CREATE POLICY delete_own ON visits FOR DELETE TO rv_member USING (
  publisher_id = app.user_id()
  AND (SELECT app.tends(owner_id, holder_id, loan_ends_at) FROM return_visits rv WHERE rv.id = rv_id)
);
GRANT SELECT, DELETE ON visits TO rv_member;

-- Only an RV's owner puts back another's visit. It is credited to nobody, and names who may claim it.
CREATE FUNCTION private.guard_putting_back() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM private.owned_return_visit(NEW.rv_id);
  NEW.publisher_id := NULL;
  NEW.claimant_id := coalesce((SELECT id FROM users WHERE id = NEW.claimant_id), private.unknown_author());
  RETURN NEW;
END $$;

-- Triggers run by name, and check_company must see the visit with no author.
CREATE TRIGGER cancel_credit BEFORE INSERT ON visits FOR EACH ROW
WHEN (NEW.claimant_id IS NOT NULL) EXECUTE FUNCTION private.guard_putting_back();

-- The credit takes the word of both owner and author. An author whom the backup did not know is back under a new id:
-- they are a member whose account is younger than the visit.
CREATE FUNCTION private.may_claim(visit visits, caller users) RETURNS boolean LANGUAGE sql STABLE
RETURN visit.publisher_id IS NULL AND (
  visit.claimant_id = caller.id OR (
    visit.claimant_id = private.unknown_author() AND caller.created_at > visit.created_at
    AND EXISTS (SELECT FROM return_visits WHERE id = visit.rv_id AND group_id = app.active_group())
  )
);

-- ## Overseers' notes

CREATE POLICY read_in_sight ON intervention_notes FOR SELECT TO rv_member
USING (EXISTS (SELECT FROM return_visits rv WHERE rv.id = rv_id OFFSET 0));
CREATE POLICY add_as_overseer ON intervention_notes FOR INSERT TO rv_member WITH CHECK (
  EXISTS (SELECT FROM return_visits rv WHERE rv.id = rv_id AND group_id = (SELECT app.overseen_group()))
);
CREATE POLICY correct_own ON intervention_notes FOR UPDATE TO rv_member USING (
  overseer_id = app.user_id()
  AND EXISTS (SELECT FROM return_visits rv WHERE rv.id = rv_id AND group_id = (SELECT app.overseen_group()))
);
CREATE POLICY delete_own ON intervention_notes FOR DELETE TO rv_member USING (
  overseer_id = app.user_id()
  AND EXISTS (SELECT FROM return_visits rv WHERE rv.id = rv_id AND group_id = (SELECT app.overseen_group()))
);
GRANT SELECT, DELETE ON intervention_notes TO rv_member;

-- ## Crossed text
-- It stands in its record's row, so it has that row's sight, and whoever may edit the row may settle it.

-- An RV's owner and holder may also let go of what crossed on someone else's visit or note. Nothing else is written.
CREATE FUNCTION app.let_go_under_tended(change app.change) RETURNS boolean
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF change.entity = 'visit' THEN
    UPDATE visits SET crossed = app.unsettled(change, id, crossed) WHERE id = change.id
      AND (SELECT app.tends(owner_id, holder_id, loan_ends_at) FROM return_visits rv WHERE rv.id = rv_id);
  ELSIF change.entity = 'interventionNote' THEN
    UPDATE intervention_notes SET crossed = app.unsettled(change, id, crossed) WHERE id = change.id
      AND (SELECT app.tends(owner_id, holder_id, loan_ends_at) FROM return_visits rv WHERE rv.id = rv_id);
  END IF;
  RETURN FOUND;
END $$;

-- ## Alerts

CREATE POLICY read_own ON alerts FOR SELECT TO rv_member
USING (user_id = app.user_id() AND EXISTS (SELECT FROM return_visits rv WHERE rv.id = rv_id OFFSET 0));
CREATE POLICY mark_own ON alerts FOR UPDATE TO rv_member
USING (user_id = (SELECT app.user_id()) AND EXISTS (SELECT FROM return_visits rv WHERE rv.id = rv_id));
GRANT SELECT ON alerts TO rv_member;

-- ## News

CREATE FUNCTION app.is_told(item news, caller uuid, active_group uuid) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN item.user_id = caller AND (item.group_id IS NULL OR item.group_id = active_group);

CREATE POLICY read_own ON news FOR SELECT TO rv_member
USING (app.is_told(news, app.user_id(), (SELECT app.active_group())));
CREATE POLICY mark_own ON news FOR UPDATE TO rv_member
USING (app.is_told(news, app.user_id(), (SELECT app.active_group())));
GRANT SELECT, UPDATE (read_at) ON news TO rv_member;

-- ## Transfers
-- Members only read these and invitations. Every step is a function that checks its caller.

-- Its recipient reads a transfer from its owner's approval on, for as long as they are in its group.
CREATE FUNCTION app.is_offered(t transfers, caller uuid, active_group uuid) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN t.to_id = caller AND t.group_id = active_group AND t.owner_approved_at IS NOT NULL;

-- Until the owner approves, the recipient knows nothing of someone else's suggestion, even if they see the RV.
CREATE FUNCTION app.sees_transfer(t transfers, active_group uuid, sees_rv boolean) RETURNS boolean LANGUAGE sql STABLE
RETURN app.is_offered(t, app.user_id(), active_group) OR (
  sees_rv
  AND (t.owner_approved_at IS NULL AND t.to_id = app.user_id() AND t.to_id IS DISTINCT FROM t.suggested_by) IS NOT TRUE
);

-- Here and on the other small tables, OFFSET 0 spares each statement the start-up of a second plan for the subquery.
-- It is one policy and not two, so that the cheaper half is tried first.
CREATE POLICY read_addressed_or_in_sight ON transfers FOR SELECT TO rv_member USING (app.sees_transfer(
  transfers, (SELECT app.active_group()), EXISTS (SELECT FROM return_visits rv WHERE rv.id = rv_id OFFSET 0)
));

-- Few transfers have such a reason. As a subquery, this and the policies under it would be set up by every pull.
CREATE FUNCTION app.sees_transfer_to_another(transfer_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (SELECT FROM public.transfers WHERE id = transfer_id AND to_id IS DISTINCT FROM app.user_id());
END $$;

CREATE POLICY read_unless_recipient ON suggestion_reasons FOR SELECT TO rv_member
USING (app.sees_transfer_to_another(transfer_id));
GRANT SELECT ON transfers, suggestion_reasons TO rv_member;

-- The owner proposes, and an overseer suggests.
CREATE FUNCTION private.transferable_return_visit(rv_id uuid) RETURNS return_visits
LANGUAGE plpgsql AS $$
DECLARE
  rv return_visits := private.seen_return_visit(rv_id);
BEGIN
  IF (rv.owner_id = app.user_id() OR rv.group_id = app.overseen_group()) IS NOT TRUE THEN
    PERFORM app.refuse(403, 'forbidden.transfer');
  END IF;
  PERFORM private.require_not_paused();
  RETURN rv;
END $$;

CREATE FUNCTION private.require_may_step(t transfers, rv return_visits, action app.transfer_action) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  caller uuid := app.user_id();
  allowed boolean := CASE action
    WHEN 'approve' THEN caller = t.from_id
    WHEN 'accept' THEN caller = t.to_id
    WHEN 'decline' THEN caller = CASE WHEN t.owner_approved_at IS NULL THEN t.from_id ELSE t.to_id END
    WHEN 'cancel' THEN caller = t.from_id OR (caller = t.suggested_by AND t.owner_approved_at IS NULL)
    WHEN 'return' THEN caller IN (t.from_id, t.to_id)
  END;
BEGIN
  IF app.sees_transfer(t, app.active_group(), private.in_sight(rv)) IS NOT TRUE THEN
    PERFORM app.refuse_unseen();
  ELSIF allowed IS NOT TRUE THEN
    PERFORM app.refuse(403, 'forbidden.transfer_step');
  END IF;
END $$;

-- ## Invitations

CREATE FUNCTION app.is_invited(request partner_requests, caller uuid, active_group uuid) RETURNS boolean
LANGUAGE sql IMMUTABLE
RETURN request.to_id = caller AND request.group_id = active_group;

CREATE POLICY read_addressed_or_in_sight ON partner_requests FOR SELECT TO rv_member USING (
  app.is_invited(partner_requests, app.user_id(), (SELECT app.active_group()))
  OR EXISTS (SELECT FROM return_visits rv WHERE rv.id = rv_id OFFSET 0)
);
GRANT SELECT ON partner_requests TO rv_member;

-- Only its owner or holder looks for a partner, or invites one.
CREATE FUNCTION private.tended_return_visit(rv_id uuid) RETURNS return_visits
LANGUAGE plpgsql AS $$
DECLARE
  rv return_visits := private.seen_return_visit(rv_id);
BEGIN
  IF app.tends(rv.owner_id, rv.holder_id, rv.loan_ends_at) IS NOT TRUE THEN
    PERFORM app.refuse(403, 'forbidden.find_partner');
  END IF;
  PERFORM private.require_not_paused();
  RETURN rv;
END $$;

CREATE FUNCTION private.require_may_answer(request partner_requests) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  IF app.is_invited(request, app.user_id(), app.active_group()) IS NOT TRUE THEN
    PERFORM private.seen_return_visit(request.rv_id);
    PERFORM app.refuse(403, 'forbidden.answer');
  END IF;
END $$;

CREATE FUNCTION private.require_may_withdraw(request partner_requests) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  IF app.is_invited(request, app.user_id(), app.active_group()) IS NOT TRUE THEN
    PERFORM private.seen_return_visit(request.rv_id);
  END IF;
  IF request.from_id IS DISTINCT FROM app.user_id() THEN
    PERFORM app.refuse(403, 'forbidden.withdraw');
  END IF;
END $$;

-- ## Groups

-- Someone who asks to join reads this row too, to know whom they are waiting for.
CREATE POLICY read_own ON groups FOR SELECT TO rv_member
USING (id = (SELECT group_id FROM users WHERE users.id = app.user_id()));
CREATE POLICY edit_as_overseer ON groups FOR UPDATE TO rv_member USING (id = (SELECT app.overseen_group()));
GRANT SELECT, UPDATE (areas) ON groups TO rv_member;

CREATE POLICY read_as_admin ON join_codes FOR SELECT TO rv_member USING (group_id = app.administered_group());
GRANT SELECT ON join_codes TO rv_member;

-- All that one member may know of the others.
CREATE FUNCTION app.members()
RETURNS TABLE (id uuid, "displayName" text, role app.role, membership app.membership, "homeArea" text, email text)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY
  SELECT member.id, member.display_name::text, member.role, member.membership,
    CASE WHEN caller.role = 'overseer' AND NOT caller.paused AND member.membership = 'active' THEN member.home_area::text END,
    CASE WHEN member.membership = 'pending' THEN member.email::text END
  FROM users caller
  JOIN groups ON groups.id = caller.group_id
  JOIN users member ON member.group_id = caller.group_id
  WHERE caller.id = app.user_id() AND caller.membership = 'active'
    AND (member.membership = 'active' OR groups.created_by = caller.id)
    AND (NOT caller.paused OR member.id = caller.id OR groups.created_by IN (caller.id, member.id))
  ORDER BY lower(btrim(member.display_name)), member.created_at, member.id;
END $$;

CREATE FUNCTION private.require_may_renew_code(caller users) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  IF NOT private.is_admin(caller) THEN
    PERFORM app.refuse(403, 'forbidden.join_code');
  END IF;
END $$;

-- Approving, turning down, removing, promoting and demoting, and confirming the members after a restore.
CREATE FUNCTION private.require_may_manage(caller users, member_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  IF member_id IS DISTINCT FROM caller.id AND NOT EXISTS (SELECT FROM app.members() WHERE id = member_id) THEN
    PERFORM app.refuse_unseen();
  ELSIF NOT private.is_admin(caller) THEN
    PERFORM app.refuse(403, 'forbidden.admin');
  END IF;
END $$;

-- ## What is one person's alone

-- Fellow members learn of each other only through app.members().
CREATE POLICY read_own ON users FOR SELECT TO rv_member USING (id = app.user_id());
CREATE POLICY edit_own ON users FOR UPDATE TO rv_member USING (id = (SELECT app.user_id()));
GRANT SELECT ON users TO rv_member;

CREATE POLICY keep_own ON availability_slots TO rv_member USING (user_id = app.user_id());
GRANT SELECT, DELETE ON availability_slots TO rv_member;

CREATE POLICY keep_own ON change_receipts TO rv_member USING (user_id = (SELECT app.user_id()));
GRANT SELECT, INSERT (change_id, status, stamp, error) ON change_receipts TO rv_member;

-- ## The server's own state

-- The admin is the one who knows whom to tell. To anyone else, backups never fail.
CREATE FUNCTION app.backups_failing() RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN app.administered_group() IS NOT NULL AND EXISTS (SELECT FROM private.backups WHERE failing_from <= app.now());
END $$;

-- Every phone needs these, to tell what the server may lack.
CREATE FUNCTION app.restores() RETURNS TABLE ("takenAt" text, "restoredAt" text, moved boolean)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY SELECT app.instant(taken_at), app.instant(restored_at), r.moved
  FROM private.restores r WHERE app.user_id() IS NOT NULL ORDER BY restored_at;
END $$;

-- ## What a member may call

GRANT USAGE ON SCHEMA app TO rv_member;

-- These run as the caller, so the policies hold inside them.
GRANT EXECUTE ON FUNCTION
  app.user_id, app.now, app.instant, app.new_revision, app.refuse, app.refuse_unseen, app.is_direct_write,
  app.active_group, app.overseen_group, app.administered_group, app.borrows, app.sees, app.tends,
  app.is_offered, app.sees_transfer, app.sees_transfer_to_another, app.is_invited, app.is_told,
  app.pull, app.read_page, app.rows_under, app.range_of, app.priority_of,
  app.set_areas, app.act_on_transfers, app.mark_read, app.alert_message,
  app.push, app.changes_in, app.apply_set, app.write, app.each, app.is_later, app.stamps_of, app.winning_fields,
  app.fingerprint, app.unsettled, app.crossed_after, app.is_news, app.is_asked_about_since
TO rv_member;
GRANT SELECT ON app.wire_groups, app.wire_transfers, app.wire_partner_requests, app.wire_news TO rv_member;

-- These run past the policies, and check their caller with the functions above.
GRANT EXECUTE ON FUNCTION
  app.take_turn, app.account_state, app.tended_lately, app.let_go_under_tended, app.members, app.delete_account,
  app.create_group, app.join_group, app.renew_join_code, app.act_on_member, app.leave_group,
  app.backups_failing, app.restores, app.confirm_members, app.claim_visits, app.kept_shares, app.stop_counting, app.keep_return_visit, app.mark_seen,
  app.propose_transfer, app.propose_transfers, app.act_on_transfer,
  app.partner_fits, app.invite_partner, app.answer_partner_request, app.back_out_of_invitation,
  app.withdraw_invitation, app.move_invitation
TO rv_member;
