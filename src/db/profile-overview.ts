import { calculateCompatibility } from "@/domain/compatibility";
import type { Flag } from "@/domain/flag";
import type { Profile } from "@/domain/profile";
import { type CriterionScore, listRatedScores } from "@/domain/rating";

import type { Reader } from "./database";
import { listFlags } from "./flags";
import { COVER_PATH_SQL } from "./media";
import { listCriterionScores } from "./ratings";
import { findRecord } from "./records";

export interface ProfileOverview {
  profile: Profile & { coverPath: string | null };
  scores: CriterionScore[];
  compatibility: number | null;
  flags: Flag[];
  doneDateCount: number;
  averageDateRating: number | null;
}

/** Returns null when the profile is missing or deleted. */
export async function readProfileOverview(
  reader: Reader,
  profileId: string,
): Promise<ProfileOverview | null> {
  const profile = await findRecord(reader, "profiles", profileId);
  const [totals] = await reader.selectRows<{
    coverPath: string | null;
    doneDateCount: number;
    averageDateRating: number | null;
  }>(
    `SELECT (SELECT ${COVER_PATH_SQL} FROM profiles WHERE id = ?) AS coverPath,
       count(*) AS doneDateCount, avg(rating) AS averageDateRating
     FROM date_entries WHERE profileId = ? AND deletedAt IS NULL AND status = 'done'`,
    [profileId, profileId],
  );
  if (!profile || !totals) return null;

  const scores = await listCriterionScores(reader, profileId);
  return {
    profile: { ...profile, coverPath: totals.coverPath },
    scores,
    compatibility: calculateCompatibility(listRatedScores(scores)),
    flags: await listFlags(reader, profileId),
    doneDateCount: totals.doneDateCount,
    averageDateRating: totals.averageDateRating,
  };
}
