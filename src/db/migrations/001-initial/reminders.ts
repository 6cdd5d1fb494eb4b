import { SYNC_COLUMNS } from "./sync-columns";

export const REMINDER_TABLES = `
  CREATE TABLE reminders (
    ${SYNC_COLUMNS},
    profileId TEXT,
    dateId TEXT,
    title TEXT NOT NULL,
    fireAt INTEGER NOT NULL,
    leadMinutes INTEGER,
    done INTEGER NOT NULL
  );
  CREATE INDEX reminders_by_profile ON reminders (profileId);
  CREATE INDEX reminders_by_date ON reminders (dateId) WHERE dateId IS NOT NULL;
  CREATE INDEX reminders_by_time ON reminders (done, fireAt) WHERE deletedAt IS NULL;
`;
