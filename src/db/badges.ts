import { BADGE_DEFINITIONS, type BadgeDefinition, findBadgeDefinitions } from "@/domain/badges";
import type { EarnedBadge } from "@/domain/earned-badge";
import { toDeviceTime } from "@/domain/local-time";

import { readMetricValues } from "./badge-metrics";
import type { Reader, Transaction } from "./database";
import { insertRecord, selectRecords } from "./records";

/** Returns the earliest row of each code, oldest first. Two devices can each earn the same badge. */
export async function listEarnedBadges(reader: Reader): Promise<EarnedBadge[]> {
  const rows = await selectRecords(reader, "badges", "WHERE deletedAt IS NULL ORDER BY earnedAt, id");
  const badgesByCode = new Map<string, EarnedBadge>();
  for (const row of rows) if (!badgesByCode.has(row.code)) badgesByCode.set(row.code, row);
  return [...badgesByCode.values()];
}

/** Earns each badge whose condition is met. Call it in the transaction that saved the date `dateId` as done. */
export async function awardBadges(transaction: Transaction, dateId: string): Promise<void> {
  const earnedCodes = new Set((await listEarnedBadges(transaction)).map(({ code }) => code));
  const unearnedBadges = BADGE_DEFINITIONS.filter(({ code }) => !earnedCodes.has(code));
  const values = await readMetricValues(transaction, unearnedBadges);
  const { timestamp: earnedAt, utcOffsetMinutes } = toDeviceTime(transaction.now);

  for (const { code, metric, target } of unearnedBadges) {
    if ((values[metric] ?? 0) < target) continue;
    const id = await insertRecord(transaction, "badges", {
      code,
      earnedAt,
      utcOffsetMinutes,
      sourceDateId: dateId,
    });
    await transaction.writeRows("badges", "UPDATE badges SET isCelebrationPending = 1 WHERE id = ?", [id]);
  }
}

/** Returns the badges that this device earned and has not yet celebrated. */
export async function listUncelebratedBadges(reader: Reader): Promise<BadgeDefinition[]> {
  const rows = await reader.selectRows<{ code: string }>(
    "SELECT code FROM badges WHERE isCelebrationPending = 1",
  );
  return findBadgeDefinitions(rows.map(({ code }) => code));
}

export async function markBadgesCelebrated(transaction: Transaction): Promise<void> {
  await transaction.writeRows(
    "badges",
    "UPDATE badges SET isCelebrationPending = 0 WHERE isCelebrationPending = 1",
  );
}
