import { SYNC_COLUMNS } from "./sync-columns";

export const MEDIA_TABLES = `
  CREATE TABLE media (
    ${SYNC_COLUMNS},
    profileId TEXT NOT NULL,
    type TEXT NOT NULL,
    fileExtension TEXT NOT NULL,
    byteCount INTEGER NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    durationMs INTEGER,
    remoteKey TEXT NOT NULL,
    wrappedFileKey TEXT NOT NULL,
    vaulted INTEGER NOT NULL,
    capturedAt INTEGER NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    localDay TEXT GENERATED ALWAYS AS (date(capturedAt / 1000 + utcOffsetMinutes * 60, 'unixepoch')) STORED,
    createdAt INTEGER NOT NULL,
    -- Device-only. The paths are relative to the documents directory, and null while the device lacks the file.
    localUri TEXT,
    thumbnailUri TEXT,
    syncState TEXT NOT NULL DEFAULT 'local'
  );
  CREATE INDEX media_by_profile ON media (profileId, deletedAt, vaulted, createdAt);
  CREATE INDEX media_by_day ON media (localDay);

  CREATE TABLE photo_labels (
    ${SYNC_COLUMNS},
    profileId TEXT NOT NULL,
    mediaId TEXT NOT NULL,
    text TEXT NOT NULL
  );
  CREATE INDEX photo_labels_by_media ON photo_labels (mediaId);
`;
