CREATE TABLE groups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name varchar(60) NOT NULL CHECK (btrim(name) <> ''),
  -- The admin: the founder, or whoever the group was handed to.
  created_by uuid NOT NULL UNIQUE REFERENCES users DEFERRABLE,
  areas varchar(60)[] NOT NULL DEFAULT '{}' CHECK (cardinality(areas) <= 200),
  created_at timestamptz NOT NULL DEFAULT app.now(),
  -- Drawn anew by any change to the list of members.
  revision bigint NOT NULL DEFAULT app.new_revision(),
  changed_at timestamptz NOT NULL DEFAULT app.now()
);
ALTER TABLE users ADD FOREIGN KEY (group_id) REFERENCES groups DEFERRABLE;
ALTER TABLE groups ENABLE ROW LEVEL SECURITY;

-- Apart from its group, because it has fewer readers.
CREATE TABLE join_codes (
  group_id uuid PRIMARY KEY REFERENCES groups ON DELETE CASCADE,
  code varchar(8) NOT NULL UNIQUE
);
ALTER TABLE join_codes ENABLE ROW LEVEL SECURITY;
