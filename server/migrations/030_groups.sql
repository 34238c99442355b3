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

-- Someone who asks to join reads this row too, to know whom they are waiting for.
ALTER TABLE groups ENABLE ROW LEVEL SECURITY;
CREATE POLICY read_own ON groups FOR SELECT TO rv_member
USING (id = (SELECT group_id FROM users WHERE users.id = app.user_id()));
CREATE POLICY edit_as_overseer ON groups FOR UPDATE TO rv_member USING (id = (SELECT app.overseen_group()));
GRANT SELECT, UPDATE (areas) ON groups TO rv_member;

CREATE TRIGGER draw_revision BEFORE UPDATE ON groups FOR EACH ROW EXECUTE FUNCTION private.draw_revision();

-- Apart from its group, because it has fewer readers.
CREATE TABLE join_codes (
  group_id uuid PRIMARY KEY REFERENCES groups ON DELETE CASCADE,
  code varchar(8) NOT NULL UNIQUE
);

-- As a subquery, this and the policies under it would be set up by every pull.
CREATE FUNCTION app.administered_group(OUT found_group uuid)
LANGUAGE plpgsql STABLE AS $$
BEGIN
  SELECT id INTO found_group FROM public.groups WHERE created_by = app.user_id();
END $$;
GRANT EXECUTE ON FUNCTION app.administered_group TO rv_member;

ALTER TABLE join_codes ENABLE ROW LEVEL SECURITY;
CREATE POLICY read_as_admin ON join_codes FOR SELECT TO rv_member USING (group_id = app.administered_group());
GRANT SELECT ON join_codes TO rv_member;

-- All that one member may know of the others.
CREATE FUNCTION app.members()
RETURNS TABLE (id uuid, "displayName" text, role app.role, membership app.membership, "homeArea" text, email text)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY
  SELECT member.id, member.display_name::text, member.role, member.membership,
    CASE WHEN caller.role = 'overseer' AND member.membership = 'active' THEN member.home_area::text END,
    CASE WHEN member.membership = 'pending' THEN member.email::text END
  FROM users caller
  JOIN groups ON groups.id = caller.group_id
  JOIN users member ON member.group_id = caller.group_id
  WHERE caller.id = app.user_id() AND caller.membership = 'active'
    AND (member.membership = 'active' OR groups.created_by = caller.id)
  ORDER BY member.display_name, member.id;
END $$;
GRANT EXECUTE ON FUNCTION app.members TO rv_member;

CREATE FUNCTION private.touch_group() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE groups SET changed_at = app.now() WHERE id IN (OLD.group_id, NEW.group_id);
  RETURN NULL;
END $$;

CREATE TRIGGER touch_group AFTER UPDATE ON users FOR EACH ROW
WHEN ((OLD.group_id, OLD.membership, OLD.role, OLD.display_name, OLD.home_area)
  IS DISTINCT FROM (NEW.group_id, NEW.membership, NEW.role, NEW.display_name, NEW.home_area))
EXECUTE FUNCTION private.touch_group();
