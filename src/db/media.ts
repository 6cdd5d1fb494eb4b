/** The only definition of the media that may appear outside the Vault. Use it as a subquery. */
export const VISIBLE_MEDIA_SQL = "SELECT * FROM media WHERE deletedAt IS NULL AND vaulted = 0";

/** A column for queries on `profiles`: the cover thumbnail's relative path, or null without a visible photo. */
export const COVER_PATH_SQL = `coalesce(
  (SELECT thumbnailUri FROM (${VISIBLE_MEDIA_SQL}) WHERE id = profiles.coverMediaId),
  (SELECT thumbnailUri FROM (${VISIBLE_MEDIA_SQL})
   WHERE profileId = profiles.id AND type = 'photo' AND thumbnailUri IS NOT NULL ORDER BY createdAt LIMIT 1)
)`;
