-- The records that only the server writes, as rules/src/model.ts has them. The others' views are in generated/.
-- Each view runs as its reader, so the tables' policies hold through it.

-- The CASE only spares other members a lookup that the policy would answer with nothing.
CREATE VIEW app.wire_groups WITH (security_invoker) AS
SELECT id, name,
  CASE WHEN created_by = app.user_id() THEN (SELECT code FROM join_codes WHERE group_id = id) END AS "joinCode",
  created_by AS "createdBy", areas, paused, app.instant(created_at) AS "createdAt"
FROM groups;

CREATE VIEW app.wire_transfers WITH (security_invoker) AS
SELECT id, rv_id AS "rvId", from_id AS "fromId", from_name AS "fromName", to_id AS "toId", to_name AS "toName", kind,
  ends_at AS "endsAt", coalesce(reason, (SELECT s.reason FROM suggestion_reasons s WHERE transfer_id = id)) AS reason,
  state, suggested_by AS "suggestedBy", app.instant(owner_approved_at) AS "ownerApprovedAt",
  accepted_on AS "acceptedOn", proposal_id AS "proposalId",
  app.instant(created_at) AS "createdAt", app.instant(updated_at) AS "updatedAt"
FROM transfers;

CREATE VIEW app.wire_partner_requests WITH (security_invoker) AS
SELECT id, rv_id AS "rvId", from_id AS "fromId", from_name AS "fromName", to_id AS "toId", to_name AS "toName",
  proposed_at AS "proposedAt", message, state, ending, moved_from AS "movedFrom",
  app.instant(created_at) AS "createdAt", app.instant(updated_at) AS "updatedAt"
FROM partner_requests;

CREATE VIEW app.wire_news WITH (security_invoker) AS
SELECT id, user_id AS "userId", kind, group_name AS "groupName", other_id AS "otherId", subject_id AS "subjectId",
  card, app.instant(read_at) AS "readAt", app.instant(created_at) AS "createdAt"
FROM news;

CREATE FUNCTION app.alert_message(kind app.alert_kind) RETURNS text LANGUAGE sql IMMUTABLE
RETURN CASE kind
  WHEN 'dormant' THEN 'A return visit has become dormant.'
  WHEN 'inactive' THEN 'A return visit has become inactive.'
  WHEN 'transfer_due' THEN 'A temporary transfer ends soon.'
  WHEN 'suggestion' THEN 'An overseer suggests a transfer.'
END;
