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
    hasSessionExpired INTEGER NOT NULL DEFAULT 0,
    epoch TEXT,
    cursor INTEGER NOT NULL DEFAULT 0,
    lastSyncAt INTEGER
  );

  -- Records that this app version could not decrypt or validate, exactly as they were received.
  CREATE TABLE unreadable_records (
    id TEXT PRIMARY KEY NOT NULL,
    type TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    ciphertext TEXT NOT NULL
  );
`;
