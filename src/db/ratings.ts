import { calculateCompatibilityFromTotals, type RatingTotals } from "@/domain/compatibility";
import { deriveId } from "@/domain/derived-id";
import type { CriterionScore } from "@/domain/rating";

import type { Reader, Transaction } from "./database";
import { deleteRecord, saveRecord } from "./records";

export interface ScoreChange {
  profileId: string;
  criterionId: string;
  /** Null clears the rating. */
  score: number | null;
}

/** Returns every criterion in order, with the profile's score for it. */
export function listCriterionScores(reader: Reader, profileId: string): Promise<CriterionScore[]> {
  return reader.selectRows(
    `SELECT criteria.id AS criterionId, name, weight, score
     FROM criteria
     LEFT JOIN ratings ON criterionId = criteria.id AND profileId = ? AND ratings.deletedAt IS NULL
     WHERE criteria.deletedAt IS NULL
     ORDER BY sortOrder, criteria.id`,
    [profileId],
  );
}

/** Returns the compatibility of every rated profile, by profile id. */
export async function readCompatibilities(reader: Reader): Promise<Map<string, number | null>> {
  const rows = await reader.selectRows<RatingTotals & { profileId: string }>(
    `SELECT profileId, sum(score * weight) AS weightedScoreSum, sum(weight) AS weightSum
     FROM ratings CROSS JOIN criteria ON criteria.id = criterionId
     WHERE ratings.deletedAt IS NULL AND criteria.deletedAt IS NULL
     GROUP BY profileId`,
  );
  return new Map(rows.map((row) => [row.profileId, calculateCompatibilityFromTotals(row)]));
}

export function saveScore(
  transaction: Transaction,
  { profileId, criterionId, score }: ScoreChange,
): Promise<void> {
  const id = deriveId("rating", profileId, criterionId);
  return score === null
    ? deleteRecord(transaction, "ratings", id)
    : saveRecord(transaction, "ratings", id, { profileId, criterionId, score });
}
