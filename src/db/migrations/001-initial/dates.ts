import { SYNC_COLUMNS } from "./sync-columns";

export const DATE_TABLES = `
  CREATE TABLE date_entries (
    ${SYNC_COLUMNS},
    profileId TEXT NOT NULL,
    startAt INTEGER NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    localDay TEXT GENERATED ALWAYS AS (date(startAt / 1000 + utcOffsetMinutes * 60, 'unixepoch')) STORED,
    placeId TEXT,
    rating INTEGER,
    status TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    searchText TEXT NOT NULL,
    notes TEXT NOT NULL
  );
  CREATE INDEX date_entries_by_profile ON date_entries (profileId, deletedAt, status, startAt, utcOffsetMinutes);
  CREATE INDEX date_entries_by_day ON date_entries (localDay, deletedAt, status, profileId);
  CREATE INDEX date_entries_by_place ON date_entries (placeId, deletedAt, status, profileId, rating, startAt);
  CREATE INDEX planned_date_entries ON date_entries (startAt) WHERE status = 'planned' AND deletedAt IS NULL;

  CREATE TABLE places (
    ${SYNC_COLUMNS},
    name TEXT NOT NULL,
    address TEXT NOT NULL,
    lat REAL,
    lng REAL,
    placeKey TEXT NOT NULL
  );
  CREATE INDEX places_by_key ON places (placeKey);
`;
