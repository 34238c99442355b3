-- Sign-in. rv_member has no grant on any of this, and no policy lets it in.

-- Made on the first start. It keys the hashes below, and is left out of backups.
CREATE TABLE private.secret (
  value text NOT NULL
);
INSERT INTO private.secret VALUES (gen_random_uuid()::text || gen_random_uuid()::text);
ALTER TABLE private.secret ENABLE ROW LEVEL SECURITY;

-- One row for each code that was asked for. Rows outlive their codes, because the limits count them.
CREATE TABLE private.sign_in_codes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email_hash bytea NOT NULL,
  client_hash bytea NOT NULL,
  code_hash bytea NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  used boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON private.sign_in_codes (email_hash, id);
CREATE INDEX ON private.sign_in_codes (client_hash);
ALTER TABLE private.sign_in_codes ENABLE ROW LEVEL SECURITY;

-- One row for each signed-in device.
CREATE TABLE private.sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  access_hash bytea NOT NULL UNIQUE,
  access_expires_at timestamptz NOT NULL,
  refresh_hash bytea NOT NULL UNIQUE,
  -- Still accepted, since the device may never have received its successor.
  previous_refresh_hash bytea UNIQUE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON private.sessions (user_id);
ALTER TABLE private.sessions ENABLE ROW LEVEL SECURITY;
