import type { BadgeDefinition } from "./badges";
import type { EarnedBadge } from "./earned-badge";

export interface DexEntry extends BadgeDefinition {
  earnedBadge: EarnedBadge | null;
  /** 0 to `target`. An unearned badge at `target` unlocks with the next done date. */
  progress: number;
}

/** Returns the unearned badge that is nearest to its target, or null when all are earned. */
export function selectNextBadge(entries: DexEntry[]): DexEntry | null {
  const unearnedEntries = entries.filter(({ earnedBadge }) => earnedBadge === null);
  // No badge can be earned before the first date.
  const firstDateEntry = unearnedEntries.find(({ code }) => code === "dates_1");
  const [nearestEntry] = unearnedEntries.sort(
    (first, second) => second.progress / second.target - first.progress / first.target,
  );
  return firstDateEntry ?? nearestEntry ?? null;
}

/** Describes an unearned badge. */
export function formatBadgeProgress({ progress, target }: DexEntry): string {
  if (progress === target) return "Unlocks with your next date";
  return target > 1 ? `${progress} of ${target}` : "Not earned yet";
}
