// Sync can deliver an undeleted row of a deleted profile. The unary plus keeps SQLite from driving the query
// through this list, which would make it ignore the index that suits the outer query.
const HAS_PROFILE_SQL = "+profileId IN (SELECT id FROM profiles WHERE deletedAt IS NULL)";

/** The dates that badges and Wrapped count. Use it as a subquery. */
export const COUNTED_DATES_SQL = `SELECT * FROM date_entries WHERE status = 'done' AND deletedAt IS NULL AND ${HAS_PROFILE_SQL}`;

/** The flags that badges and Wrapped count. Use it as a subquery. */
export const COUNTED_FLAGS_SQL = `SELECT * FROM flags WHERE deletedAt IS NULL AND ${HAS_PROFILE_SQL}`;
