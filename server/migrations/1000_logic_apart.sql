-- What server/schema/ last put into this database, and the statements that take it out again.
CREATE TABLE migrations.logic (version text NOT NULL, checksum text NOT NULL, undo text NOT NULL);
ALTER TABLE migrations.logic ENABLE ROW LEVEL SECURITY;

-- 1.0.0 made its logic in migrations, and kept no such record. A new database has none of this.
DROP POLICY IF EXISTS read_own ON users;
DROP POLICY IF EXISTS edit_own ON users;
DROP TRIGGER IF EXISTS draw_revision ON users;
DROP TRIGGER IF EXISTS touch_group ON users;
DROP TRIGGER IF EXISTS follow_membership ON users;
DROP TRIGGER IF EXISTS follow_name ON users;
DROP TRIGGER IF EXISTS follow_zone ON users;
DROP TRIGGER IF EXISTS delete_owned_first ON users;
DROP POLICY IF EXISTS read_own ON groups;
DROP POLICY IF EXISTS edit_as_overseer ON groups;
DROP TRIGGER IF EXISTS draw_revision ON groups;
DROP POLICY IF EXISTS read_as_admin ON join_codes;
DROP POLICY IF EXISTS keep_own ON availability_slots;
DROP TRIGGER IF EXISTS refuse_deleted ON availability_slots;
DROP TRIGGER IF EXISTS keep_deleted ON availability_slots;
DROP TRIGGER IF EXISTS after_write ON availability_slots;
DROP POLICY IF EXISTS read_in_sight ON return_visits;
DROP POLICY IF EXISTS add_own ON return_visits;
DROP POLICY IF EXISTS edit_tended ON return_visits;
DROP POLICY IF EXISTS delete_own ON return_visits;
DROP TRIGGER IF EXISTS derive ON return_visits;
DROP TRIGGER IF EXISTS refuse_deleted ON return_visits;
DROP TRIGGER IF EXISTS keep_deleted ON return_visits;
DROP TRIGGER IF EXISTS guard_putting_away ON return_visits;
DROP TRIGGER IF EXISTS withdraw_lapse_alerts ON return_visits;
DROP POLICY IF EXISTS read_addressed_or_in_sight ON transfers;
DROP TRIGGER IF EXISTS derive ON transfers;
DROP TRIGGER IF EXISTS touch_return_visit ON transfers;
DROP TRIGGER IF EXISTS limit_transfers ON transfers;
DROP TRIGGER IF EXISTS follow_transfer ON transfers;
DROP POLICY IF EXISTS read_unless_recipient ON suggestion_reasons;
DROP POLICY IF EXISTS read_addressed_or_in_sight ON partner_requests;
DROP TRIGGER IF EXISTS derive ON partner_requests;
DROP TRIGGER IF EXISTS touch_return_visit ON partner_requests;
DROP POLICY IF EXISTS read_in_sight ON visits;
DROP POLICY IF EXISTS log_on_tended ON visits;
DROP POLICY IF EXISTS correct_own ON visits;
DROP POLICY IF EXISTS delete_own ON visits;
DROP TRIGGER IF EXISTS check_company ON visits;
DROP TRIGGER IF EXISTS refuse_deleted ON visits;
DROP TRIGGER IF EXISTS keep_deleted ON visits;
DROP TRIGGER IF EXISTS after_write ON visits;
DROP TRIGGER IF EXISTS after_delete ON visits;
DROP POLICY IF EXISTS read_own ON alerts;
DROP POLICY IF EXISTS mark_own ON alerts;
DROP TRIGGER IF EXISTS touch_return_visit ON alerts;
DROP POLICY IF EXISTS read_in_sight ON intervention_notes;
DROP POLICY IF EXISTS add_as_overseer ON intervention_notes;
DROP POLICY IF EXISTS correct_own ON intervention_notes;
DROP POLICY IF EXISTS delete_own ON intervention_notes;
DROP TRIGGER IF EXISTS refuse_deleted ON intervention_notes;
DROP TRIGGER IF EXISTS keep_deleted ON intervention_notes;
DROP TRIGGER IF EXISTS limit_notes ON intervention_notes;
DROP TRIGGER IF EXISTS touch_return_visit ON intervention_notes;
DROP POLICY IF EXISTS keep_own ON change_receipts;
REVOKE ALL ON users, groups, join_codes, availability_slots, return_visits, transfers, suggestion_reasons,
  partner_requests, visits, alerts, intervention_notes, change_receipts FROM rv_member;
DROP VIEW IF EXISTS app.wire_users, app.wire_groups, app.wire_availability_slots, app.wire_return_visits,
  app.wire_visits, app.wire_transfers, app.wire_partner_requests, app.wire_alerts, app.wire_intervention_notes;
DROP FUNCTION IF EXISTS app.instant, app.refuse, app.refuse_unseen, private.draw_revision, private.keep_deleted,
  private.refuse_deleted, app.active_group, app.overseen_group, app.is_direct_write, private.is_active_in,
  private.zone_of, private.day_in, private.start_of, private.today_for, app.administered_group, app.members,
  private.touch_group, private.circle_of, private.lock_circles, private.take_turn, app.take_turn,
  private.after_slot_write, app.tends, private.dormant_on, private.inactive_on, private.status_on,
  private.derive_return_visit, private.touch_return_visit, private.in_sight, private.seen_return_visit,
  app.is_kept_from_caller, app.sees_transfer_to_another, private.derive_addressed, private.limit_transfers,
  private.has_open_transfer, private.require_no_open_transfer, private.guard_putting_away, private.check_company,
  private.after_visit_write, private.withdraw_lapse_alerts, private.limit_notes, app.account_state, app.pull,
  app.winning_fields, app.write_return_visit, app.write_visit, app.write_intervention_note, app.write_availability_slot,
  app.write_user, app.write_alert, app.write, app.apply_changes, app.push, private.follow_membership,
  private.issue_join_code, private.require_no_group, private.is_admin, app.create_group, app.join_group,
  app.renew_join_code, app.set_areas, app.act_on_member, app.leave_group, private.ended_state, private.expire_transfers,
  private.follow_transfer, private.require_not_archived, app.propose_transfer, private.may_act, private.is_already_done,
  app.act_on_transfer, private.tended_return_visit, private.in_week, private.minutes_in, private.km_between,
  app.partner_fits, app.invite_partner, app.answer_partner_request, private.follow_name, private.follow_zone,
  private.delete_owned_first, private.circles_with_traces, app.delete_account, private.review, private.review_next,
  private.forget_old_receipts;
DROP TYPE IF EXISTS app.change, app.member_action, app.transfer_action;
