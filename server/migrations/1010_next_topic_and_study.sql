ALTER TABLE return_visits ADD COLUMN next_topic varchar(200);
ALTER TABLE visits ADD COLUMN is_study boolean NOT NULL DEFAULT false;
