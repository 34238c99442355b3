-- The records of rules/src/model.ts. Each view runs as its reader, so the tables' policies hold through it.

CREATE VIEW app.wire_users WITH (security_invoker) AS
SELECT id, email, display_name AS "displayName", home_area AS "homeArea", home_lat AS "homeLat", home_lng AS "homeLng",
  languages, time_zone AS "timeZone", group_id AS "groupId", role, membership,
  app.instant(created_at) AS "createdAt", app.instant(updated_at) AS "updatedAt"
FROM users;

-- The CASE only spares other members a lookup that the policy would answer with nothing.
CREATE VIEW app.wire_groups WITH (security_invoker) AS
SELECT id, name,
  CASE WHEN created_by = app.user_id() THEN (SELECT code FROM join_codes WHERE group_id = id) END AS "joinCode",
  created_by AS "createdBy", areas, app.instant(created_at) AS "createdAt"
FROM groups;

CREATE VIEW app.wire_availability_slots WITH (security_invoker) AS
SELECT id, user_id AS "userId", weekday, start_min AS "startMin", end_min AS "endMin"
FROM availability_slots;

CREATE VIEW app.wire_return_visits WITH (security_invoker) AS
SELECT id, owner_id AS "ownerId", holder_id AS "holderId", group_id AS "groupId",
  app.instant(loan_ends_at) AS "loanEndsAt", alias, location_text AS "locationText", area, lat, lng, contact, language,
  best_times AS "bestTimes", interest, progress_stage AS "progressStage", status, notes,
  last_visit_at AS "lastVisitAt", last_met_at AS "lastMetAt", next_visit_at AS "nextVisitAt", created_on AS "createdOn",
  app.instant(created_at) AS "createdAt", app.instant(updated_at) AS "updatedAt", revision
FROM return_visits;

CREATE VIEW app.wire_visits WITH (security_invoker) AS
SELECT id, rv_id AS "rvId", publisher_id AS "publisherId", partner_id AS "partnerId", visited_at AS "visitedAt", topic,
  outcome, is_introduction AS "isIntroduction", notes,
  app.instant(created_at) AS "createdAt", app.instant(updated_at) AS "updatedAt"
FROM visits;

CREATE VIEW app.wire_transfers WITH (security_invoker) AS
SELECT id, rv_id AS "rvId", from_id AS "fromId", from_name AS "fromName", to_id AS "toId", to_name AS "toName", kind,
  ends_at AS "endsAt", coalesce(reason, (SELECT s.reason FROM suggestion_reasons s WHERE transfer_id = id)) AS reason,
  state, suggested_by AS "suggestedBy", app.instant(owner_approved_at) AS "ownerApprovedAt",
  accepted_on AS "acceptedOn", app.instant(created_at) AS "createdAt", app.instant(updated_at) AS "updatedAt"
FROM transfers;

CREATE VIEW app.wire_partner_requests WITH (security_invoker) AS
SELECT id, rv_id AS "rvId", from_id AS "fromId", from_name AS "fromName", to_id AS "toId", to_name AS "toName",
  proposed_at AS "proposedAt", message, state,
  app.instant(created_at) AS "createdAt", app.instant(updated_at) AS "updatedAt"
FROM partner_requests;

CREATE VIEW app.wire_alerts WITH (security_invoker) AS
SELECT id, user_id AS "userId", rv_id AS "rvId", kind,
  CASE kind
    WHEN 'dormant' THEN 'A return visit has become dormant.'
    WHEN 'inactive' THEN 'A return visit has become inactive.'
    WHEN 'transfer_due' THEN 'A temporary transfer ends soon.'
    WHEN 'suggestion' THEN 'An overseer suggests a transfer.'
  END AS message,
  app.instant(read_at) AS "readAt", app.instant(created_at) AS "createdAt"
FROM alerts;

CREATE VIEW app.wire_intervention_notes WITH (security_invoker) AS
SELECT id, rv_id AS "rvId", overseer_id AS "overseerId", text, app.instant(created_at) AS "createdAt"
FROM intervention_notes;

GRANT SELECT ON app.wire_users, app.wire_groups, app.wire_availability_slots, app.wire_return_visits, app.wire_visits,
  app.wire_transfers, app.wire_partner_requests, app.wire_alerts, app.wire_intervention_notes
TO rv_member;
