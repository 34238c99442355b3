-- A page of a pull can end among the rows under one RV, and the next page goes on from that row's id.
DROP INDEX visits_rv_id_idx, transfers_rv_id_idx, partner_requests_rv_id_idx, intervention_notes_rv_id_idx;
CREATE INDEX ON visits (rv_id, id);
CREATE INDEX ON transfers (rv_id, id);
CREATE INDEX ON partner_requests (rv_id, id);
CREATE INDEX ON alerts (rv_id, id);
CREATE INDEX ON intervention_notes (rv_id, id);
