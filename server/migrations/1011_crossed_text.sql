-- Typed text that lost to an edit whose author had not seen it, as [{field, text, at}]. Null when there is none.
ALTER TABLE return_visits ADD COLUMN crossed jsonb;
ALTER TABLE visits ADD COLUMN crossed jsonb;
ALTER TABLE intervention_notes ADD COLUMN crossed jsonb;
ALTER TABLE users ADD COLUMN crossed jsonb;
