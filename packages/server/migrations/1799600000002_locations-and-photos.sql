-- Up Migration

CREATE TABLE locations (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  revision bigint NOT NULL,
  -- A validated LocationDto. Sync reads and replaces it as a whole.
  record json NOT NULL,
  photo_key uuid,
  -- The uploaded updatedAt of recent clamped writes, to recognize their retries.
  unclamped_times text[] NOT NULL,
  -- When the server received the deletion. NULL for a live location.
  tombstoned_at timestamptz,
  PRIMARY KEY (account_id, id)
);
CREATE INDEX ON locations (account_id, revision);
CREATE INDEX ON locations (tombstoned_at) WHERE tombstoned_at IS NOT NULL;

CREATE TABLE photos (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  key uuid NOT NULL,
  content bytea NOT NULL,
  -- NULL while a live location references the photo. The purge maintains it.
  unreferenced_since timestamptz DEFAULT now(),
  PRIMARY KEY (account_id, key)
);
-- JPEG data does not compress further.
ALTER TABLE photos ALTER COLUMN content SET STORAGE EXTERNAL;

-- Down Migration

DROP TABLE photos, locations;
