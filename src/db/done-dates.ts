/** The dates that badges and Wrapped count. Sync can deliver an undeleted date of a deleted profile. */
export const DONE_DATES_SQL = `SELECT * FROM date_entries WHERE status = 'done' AND deletedAt IS NULL
  AND profileId NOT IN (SELECT id FROM profiles WHERE deletedAt IS NOT NULL)`;
