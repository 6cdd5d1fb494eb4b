export const SYNC_TABLES = `
  -- What remains of a purged row.
  CREATE TABLE tombstones (
    id TEXT PRIMARY KEY NOT NULL,
    type TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER NOT NULL,
    isDirty INTEGER NOT NULL
  );
`;
