-- Tries are now counted for each client, apart from the code, so that a stranger's cannot spend it.
ALTER TABLE private.sign_in_codes ADD COLUMN mailbox_hash bytea;
UPDATE private.sign_in_codes SET mailbox_hash = email_hash, used = used OR tries > 0;
ALTER TABLE private.sign_in_codes ALTER COLUMN mailbox_hash SET NOT NULL, DROP COLUMN tries;
CREATE INDEX ON private.sign_in_codes (mailbox_hash);

-- One row for each code that a wrong guess was compared with. It outlives the code, so it has no foreign key.
CREATE TABLE private.sign_in_guesses (
  email_hash bytea NOT NULL,
  client_hash bytea NOT NULL,
  code_id bigint NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON private.sign_in_guesses (email_hash);
ALTER TABLE private.sign_in_guesses ENABLE ROW LEVEL SECURITY;

-- The wrong join codes that a client has given before signing in.
CREATE TABLE private.join_code_guesses (
  client_hash bytea NOT NULL,
  code_hash bytea NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (client_hash, code_hash)
);
ALTER TABLE private.join_code_guesses ENABLE ROW LEVEL SECURITY;

-- The few addresses that 1.0.0 may have stored in another spelling than today's.
CREATE INDEX users_spelt_freely ON users (email) WHERE email ~ '[^ -~]|xn--';
