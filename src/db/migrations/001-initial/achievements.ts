import { SYNC_COLUMNS } from "./sync-columns";

export const ACHIEVEMENT_TABLES = `
  CREATE TABLE badges (
    ${SYNC_COLUMNS},
    code TEXT NOT NULL,
    earnedAt INTEGER NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    sourceDateId TEXT,
    -- Device-only, so a badge that arrives by sync or restore is not celebrated.
    isCelebrationPending INTEGER NOT NULL DEFAULT 0
  );

  -- A saved year is written once and never edited, so it syncs apart from the other tables.
  CREATE TABLE wrapped_years (
    year INTEGER PRIMARY KEY,
    payload TEXT NOT NULL,
    savedAt INTEGER NOT NULL,
    isDirty INTEGER NOT NULL
  );
`;
