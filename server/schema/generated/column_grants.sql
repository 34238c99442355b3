GRANT UPDATE (display_name, home_area, home_lat, home_lng, languages, time_zone, fallback_zone, updated_at, stamps)
ON users TO rv_member;

GRANT INSERT (id, weekday, start_min, end_min, stamps),
  UPDATE (weekday, start_min, end_min, stamps)
ON availability_slots TO rv_member;

GRANT INSERT (id, alias, location_text, area, lat, lng, contact, language, best_times, interest, progress_stage, archived,
    notes, next_visit_at, created_at, updated_at, stamps),
  UPDATE (alias, location_text, area, lat, lng, contact, language, best_times, interest, progress_stage, archived,
    notes, next_visit_at, updated_at, stamps)
ON return_visits TO rv_member;

GRANT INSERT (id, rv_id, partner_id, visited_at, topic, outcome, is_introduction, notes, created_at, updated_at, stamps),
  UPDATE (partner_id, visited_at, topic, outcome, is_introduction, notes, updated_at, stamps)
ON visits TO rv_member;

GRANT UPDATE (read_at, stamps) ON alerts TO rv_member;

GRANT INSERT (id, rv_id, text, created_at, stamps), UPDATE (text, stamps)
ON intervention_notes TO rv_member;
