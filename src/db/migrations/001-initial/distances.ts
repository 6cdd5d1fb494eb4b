export const DISTANCE_TABLES = `
  -- Device-only. A row is valid only for the coordinates that it was computed from.
  CREATE TABLE profile_distances (
    profileId TEXT PRIMARY KEY NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    homeLat REAL NOT NULL,
    homeLng REAL NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    driveKm REAL NOT NULL,
    driveMinutes INTEGER,
    isEstimate INTEGER NOT NULL,
    -- When the server answered, with a route or a 404. Null for a guest's estimate.
    answeredAt INTEGER
  );
`;
