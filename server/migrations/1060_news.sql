CREATE TYPE app.news_kind AS ENUM (
  'approved', 'turned_down', 'removed', 'group_ended', 'made_overseer', 'stood_down', 'made_admin',
  'handed_over', 'you_ended_loan', 'other_ended_loan', 'loan_cut_short',
  'transfer_deleted', 'suggestion_deleted', 'invitation_deleted', 'deleted_as_asked', 'not_deleted',
  'asked_to_join', 'withdrawn', 'note', 'seen'
);

-- What happened to one person, where no row that they can read says so. It holds nothing about any householder.
CREATE TABLE news (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind app.news_kind NOT NULL,
  -- News of a group's work is read only from inside that group. News of one's own standing has only its name.
  group_id uuid REFERENCES groups ON DELETE CASCADE,
  group_name text,
  other_id uuid REFERENCES users ON DELETE SET NULL,
  -- The transfer, invitation or note that it tells of.
  subject_id uuid,
  -- With `seen`: the app's name for the Inbox card of a transfer or an invitation at one step.
  card varchar(100),
  read_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT app.now(),
  changed_at timestamptz NOT NULL DEFAULT app.now(),
  revision bigint NOT NULL DEFAULT app.new_revision()
);
CREATE INDEX ON news (user_id, kind, created_at);
CREATE INDEX ON news (group_id);
CREATE INDEX ON news (other_id);
CREATE INDEX ON news (subject_id);
ALTER TABLE news ENABLE ROW LEVEL SECURITY;

ALTER TABLE intervention_notes ADD asks_to_delete boolean NOT NULL DEFAULT false;

-- These notes are still in an Inbox, and may be unread. With no revision, they leave each phone's checksum as it is.
INSERT INTO news (user_id, kind, group_id, subject_id, changed_at, revision)
SELECT DISTINCT reader, 'note'::app.news_kind, rv.group_id, note.id, note.created_at, 0
FROM intervention_notes note JOIN return_visits rv ON rv.id = rv_id, unnest(ARRAY[owner_id, holder_id]) reader
WHERE note.created_at > app.now() - interval '15 days' AND rv.group_id IS NOT NULL AND reader IS DISTINCT FROM overseer_id;
