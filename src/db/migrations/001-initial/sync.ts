const DIRTY_ROW_INDEXES = [
  "profiles",
  "ratings",
  "flags",
  "places",
  "date_entries",
  "reminders",
  "media",
  "photo_labels",
  "tombstones",
].map((table) => `CREATE INDEX dirty_${table} ON ${table} (isDirty) WHERE isDirty = 1;`);

export const SYNC_TABLES = `
  -- What remains of a purged row.
  CREATE TABLE tombstones (
    id TEXT PRIMARY KEY NOT NULL,
    type TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER NOT NULL,
    isDirty INTEGER NOT NULL
  );

  -- The account that this journal last synced with. It has no row before the first sign-in.
  CREATE TABLE sync_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    accountId TEXT NOT NULL,
    -- Random for each sign-in, and null while signed out.
    sessionId TEXT,
    -- The root secret that the server verified at sign-in.
    secretId TEXT,
    hasSessionExpired INTEGER NOT NULL DEFAULT 0,
    epoch TEXT,
    cursor INTEGER NOT NULL DEFAULT 0,
    lastSyncAt INTEGER
  );

  -- Received records that this app version could not validate (payload is set) or decrypt (ciphertext is set).
  CREATE TABLE unreadable_records (
    id TEXT PRIMARY KEY NOT NULL,
    type TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    isDirty INTEGER NOT NULL DEFAULT 0,
    payload TEXT,
    ciphertext TEXT
  );

  -- Deletions of a profile that a newer version has overruled. Children with such a deletedAt follow that version.
  CREATE TABLE superseded_deletions (
    profileId TEXT NOT NULL,
    deletedAt INTEGER NOT NULL,
    PRIMARY KEY (profileId, deletedAt)
  );

  -- The key of a media item's encrypted local files, from when a received version replaces it until they are converted.
  CREATE TABLE previous_file_keys (
    mediaId TEXT NOT NULL REFERENCES media (id) ON DELETE CASCADE,
    wrappedFileKey TEXT NOT NULL,
    PRIMARY KEY (mediaId, wrappedFileKey)
  );

  ${DIRTY_ROW_INDEXES.join("\n")}
`;
