import type { GalleryProfile, SearchMatch } from "@/domain/gallery";
import { normalizeSearchText } from "@/domain/search";

import type { Reader } from "./database";
import { COVER_PATH_SQL } from "./media";
import { readCompatibilities } from "./ratings";

type GalleryRow = Omit<GalleryProfile, "archived" | "compatibility"> & { archived: number };

const OWN_DATES_SQL = "FROM date_entries WHERE profileId = profiles.id AND deletedAt IS NULL";
const OWN_FLAGS_SQL = "FROM flags WHERE profileId = profiles.id AND deletedAt IS NULL";

/** Returns every undeleted profile. A planned date counts as upcoming when it starts at or after `upcomingFrom`. */
export async function listGalleryProfiles(reader: Reader, upcomingFrom: number): Promise<GalleryProfile[]> {
  const compatibilities = await readCompatibilities(reader);
  const rows = await reader.selectRows<GalleryRow>(
    `SELECT id, name, searchName, zodiac, archived, ${COVER_PATH_SQL} AS coverPath,
       (SELECT count(*) ${OWN_DATES_SQL} AND status = 'done') AS doneDateCount,
       coalesce((SELECT max(startAt) ${OWN_DATES_SQL} AND status = 'done'), createdAt) AS lastActivityAt,
       (SELECT startAt + utcOffsetMinutes * 60000 ${OWN_DATES_SQL} AND status = 'planned' AND startAt >= ?
        ORDER BY startAt LIMIT 1) AS nextDateWallClock,
       (SELECT count(*) ${OWN_FLAGS_SQL} AND kind = 'green') AS greenFlagCount,
       (SELECT count(*) ${OWN_FLAGS_SQL} AND kind = 'red') AS redFlagCount
     FROM profiles WHERE deletedAt IS NULL`,
    [upcomingFrom],
  );
  return rows.map((row) => ({
    ...row,
    archived: row.archived === 1,
    compatibility: compatibilities.get(row.id) ?? null,
  }));
}

/** Finds `query` in names, notes, flags and date notes, and returns each profile's first match by its id. */
export async function searchProfiles(reader: Reader, query: string): Promise<Map<string, SearchMatch>> {
  // instr, unlike LIKE, has no wildcards. The empty string stands for a match in the name.
  const rows = await reader.selectRows<{ id: string; matchedText: string | null }>(
    `SELECT id, CASE
       WHEN instr(searchName, query) THEN ''
       WHEN instr(searchText, query) THEN notes
       WHEN instr('@' || instagram, query) THEN '@' || instagram
       ELSE coalesce(
         (SELECT text ${OWN_FLAGS_SQL} AND instr(searchText, query) LIMIT 1),
         (SELECT notes ${OWN_DATES_SQL} AND instr(searchText, query) LIMIT 1))
       END AS matchedText
     FROM (SELECT ? AS query) JOIN profiles WHERE deletedAt IS NULL`,
    [normalizeSearchText(query)],
  );
  return new Map(
    rows
      .filter((row) => row.matchedText !== null)
      .map((row) => [row.id, { matchedText: row.matchedText || null }]),
  );
}
