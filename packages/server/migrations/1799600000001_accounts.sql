-- Up Migration

CREATE TABLE accounts (
  id uuid PRIMARY KEY,
  -- Identifies the revision history. A cursor from another epoch is void.
  sync_epoch uuid NOT NULL DEFAULT gen_random_uuid(),
  -- Incremented under this row's lock, once per location write.
  revision bigint NOT NULL DEFAULT 0,
  -- The highest revision of any purged tombstone.
  purged_revision bigint NOT NULL DEFAULT 0,
  -- Row counts of locations, without and with tombstones. They change under the
  -- same lock, so that a sync enforces its limits without a scan.
  live_location_count integer NOT NULL DEFAULT 0,
  stored_location_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE passkeys (
  credential_id text PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  public_key bytea NOT NULL,
  signature_count bigint NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON passkeys (account_id);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (account_id);

CREATE TABLE challenges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  challenge text NOT NULL,
  -- The account that a registration creates. NULL for an authentication.
  new_account_id uuid,
  expires_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE challenges, sessions, passkeys, accounts;
