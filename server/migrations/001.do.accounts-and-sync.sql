-- Every bigint column whose name ends in _at holds milliseconds since the Unix epoch.

CREATE TABLE accounts (
  id uuid PRIMARY KEY,
  recovery_token_hash bytea NOT NULL UNIQUE,
  epoch uuid NOT NULL DEFAULT gen_random_uuid(),
  last_sequence bigint NOT NULL DEFAULT 0,
  record_bytes bigint NOT NULL DEFAULT 0,
  media_bytes bigint NOT NULL DEFAULT 0,
  created_at bigint NOT NULL
);

CREATE TABLE passkeys (
  id text PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  public_key bytea NOT NULL,
  signature_count bigint NOT NULL,
  wrapped_secret text
);
CREATE INDEX passkeys_account_id ON passkeys (account_id);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  passkey_id text NOT NULL REFERENCES passkeys ON DELETE CASCADE,
  is_secret_verified boolean NOT NULL,
  last_used_at bigint NOT NULL
);
CREATE INDEX sessions_account_id ON sessions (account_id);
CREATE INDEX sessions_passkey_id ON sessions (passkey_id);

-- account_id has no foreign key: a registration names an account that does not exist yet.
CREATE TABLE challenges (
  id uuid PRIMARY KEY,
  ceremony text NOT NULL CHECK (ceremony IN ('register', 'login', 'recovery')),
  challenge text NOT NULL,
  account_id uuid,
  recovery_token_hash bytea,
  expires_at bigint NOT NULL,
  CHECK (ceremony = 'login' OR (account_id IS NOT NULL AND recovery_token_hash IS NOT NULL))
);

CREATE TABLE records (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  type text NOT NULL,
  sequence bigint NOT NULL,
  updated_at bigint NOT NULL,
  deleted_at bigint,
  -- Server time at which a tombstone replaces this row. Null for a live row and for a tombstone.
  purge_at bigint,
  ciphertext bytea,
  PRIMARY KEY (account_id, id),
  CHECK (ciphertext IS NOT NULL OR deleted_at IS NOT NULL)
);
-- The predicate holds for every row. It keeps the planner from choosing this index for a lookup by id.
CREATE INDEX records_sequence ON records (account_id, sequence) WHERE sequence > 0;
CREATE INDEX records_purge_at ON records (purge_at) WHERE purge_at IS NOT NULL;
-- Ciphertext is incompressible.
ALTER TABLE records ALTER COLUMN ciphertext SET STORAGE EXTERNAL;

CREATE TABLE wrapped_years (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  year integer NOT NULL,
  sequence bigint NOT NULL,
  saved_at bigint NOT NULL,
  ciphertext bytea NOT NULL,
  PRIMARY KEY (account_id, year)
);

CREATE TABLE media_files (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  key text NOT NULL,
  media_id uuid NOT NULL,
  file_id uuid NOT NULL UNIQUE,
  byte_count bigint NOT NULL,
  PRIMARY KEY (account_id, key)
);
CREATE INDEX media_files_media_id ON media_files (media_id);

-- Files that no media_files row refers to: uploads in progress, and deleted media not yet unlinked.
-- A row outlives its account and a crash, so that the purge can still remove the file.
CREATE TABLE unreferenced_files (
  file_id uuid PRIMARY KEY,
  account_id uuid REFERENCES accounts ON DELETE SET NULL,
  reserved_bytes bigint NOT NULL DEFAULT 0,
  remove_at bigint NOT NULL
);
CREATE INDEX unreferenced_files_account_id ON unreferenced_files (account_id);

CREATE UNLOGGED TABLE rate_limits (
  key_hash bytea PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at bigint NOT NULL
);
