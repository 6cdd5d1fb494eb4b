// Sync can deliver an undeleted row of a deleted or purged profile. Such profiles are few, so excluding them is
// about twice as fast as looking each row's profile up.
export const HAS_PROFILE_SQL = `profileId NOT IN (
  SELECT id FROM profiles WHERE deletedAt IS NOT NULL UNION ALL SELECT id FROM tombstones WHERE type = 'profiles'
)`;

/** The dates that badges and Wrapped count. Use it as a subquery. */
export const COUNTED_DATES_SQL = `SELECT * FROM date_entries WHERE status = 'done' AND deletedAt IS NULL AND ${HAS_PROFILE_SQL}`;

/** The flags that badges and Wrapped count. Use it as a subquery. */
export const COUNTED_FLAGS_SQL = `SELECT * FROM flags WHERE deletedAt IS NULL AND ${HAS_PROFILE_SQL}`;
