import { BADGE_DEFINITIONS } from "@/domain/badges";
import type { DexEntry } from "@/domain/dex";
import type { LocalDay } from "@/domain/local-time";

import { readMetricValues } from "./badge-metrics";
import { listEarnedBadges } from "./badges";
import type { Reader } from "./database";
import { COVER_PATH_SQL } from "./media";

export interface SourceDate {
  id: string;
  localDay: LocalDay;
  profileId: string;
  profileName: string;
  coverPath: string | null;
  placeName: string | null;
}

/** Returns every badge in table order. */
export async function listDexEntries(reader: Reader): Promise<DexEntry[]> {
  const badgesByCode = new Map((await listEarnedBadges(reader)).map((badge) => [badge.code, badge]));
  const values = await readMetricValues(
    reader,
    BADGE_DEFINITIONS.filter(({ code }) => !badgesByCode.has(code)),
  );
  return BADGE_DEFINITIONS.map((definition) => {
    const { code, metric, target } = definition;
    const earnedBadge = badgesByCode.get(code) ?? null;
    return {
      ...definition,
      earnedBadge,
      progress: earnedBadge ? target : Math.min(target, values[metric] ?? 0),
    };
  });
}

/** Returns the date that earned a badge, or null when it has been deleted. */
export async function findSourceDate(reader: Reader, dateId: string | null): Promise<SourceDate | null> {
  const [sourceDate] = await reader.selectRows<SourceDate>(
    `SELECT date_entries.id, localDay, profileId, profiles.name AS profileName,
       ${COVER_PATH_SQL} AS coverPath, places.name AS placeName
     FROM date_entries
     JOIN profiles ON profiles.id = profileId AND profiles.deletedAt IS NULL
     LEFT JOIN places ON places.id = placeId
     WHERE date_entries.id = ? AND date_entries.deletedAt IS NULL`,
    [dateId],
  );
  return sourceDate ?? null;
}
