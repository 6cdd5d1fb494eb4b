import { SYNC_COLUMNS } from "./sync-columns";

export const PROFILE_TABLES = `
  CREATE TABLE profiles (
    ${SYNC_COLUMNS},
    name TEXT NOT NULL,
    searchName TEXT NOT NULL,
    archived INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    coverMediaId TEXT,
    birthMonth INTEGER,
    birthDay INTEGER,
    birthYear INTEGER,
    zodiac TEXT,
    statedAge INTEGER,
    statedAgeDay TEXT,
    instagram TEXT,
    phone TEXT,
    email TEXT,
    address TEXT,
    lat REAL,
    lng REAL,
    whereWeMet TEXT,
    searchText TEXT NOT NULL,
    notes TEXT NOT NULL
  );

  CREATE TABLE criteria (
    ${SYNC_COLUMNS},
    name TEXT NOT NULL,
    weight INTEGER NOT NULL,
    sortOrder INTEGER NOT NULL
  );

  CREATE TABLE ratings (
    ${SYNC_COLUMNS},
    profileId TEXT NOT NULL,
    criterionId TEXT NOT NULL,
    score INTEGER NOT NULL
  );
  CREATE INDEX ratings_by_profile ON ratings (profileId, deletedAt, criterionId, score);

  CREATE TABLE flags (
    ${SYNC_COLUMNS},
    profileId TEXT NOT NULL,
    kind TEXT NOT NULL,
    text TEXT NOT NULL,
    searchText TEXT NOT NULL,
    notedAt INTEGER NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    localDay TEXT GENERATED ALWAYS AS (date(notedAt / 1000 + utcOffsetMinutes * 60, 'unixepoch'))
  );
  CREATE INDEX flags_by_profile ON flags (profileId, deletedAt, kind);
`;
