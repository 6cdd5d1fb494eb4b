import { z } from "zod";

import { formatMonth } from "./date-format";
import type { SettingDefinition } from "./setting";
import type { WrappedPayload } from "./wrapped-payload";

export const IS_WRAPPED_MUTED_SETTING: SettingDefinition<boolean> = {
  key: "isWrappedMuted",
  scope: "device",
  schema: z.boolean(),
  defaultValue: false,
};

export interface StoryPerson {
  id: string;
  name: string;
  coverPath: string | null;
}

/** The present names, photos and texts of a payload's ids. Deleted records are absent. */
export interface StoryDetails {
  peopleById: Record<string, StoryPerson>;
  placeNamesById: Record<string, string>;
  bestDateNotes: string;
  greenFlag: { text: string; profileName: string } | null;
}

export interface WrappedStory extends WrappedPayload, StoryDetails {
  /** "unsaved" is a past year that could not be frozen, because the account's sync did not complete. */
  state: "inProgress" | "saved" | "unsaved";
}

export type StoryPageId =
  | "opening"
  | "noDates"
  | "totals"
  | "people"
  | "bestDate"
  | "places"
  | "flags"
  | "newFaces"
  | "badges"
  | "summary";

/** Returns the pages that have content, in order. */
export function listStoryPages(payload: WrappedPayload): StoryPageId[] {
  const pageIds: (StoryPageId | false)[] = [
    "opening",
    payload.dateCount === 0 ? "noDates" : "totals",
    payload.topPeople.length > 0 && "people",
    payload.bestDate !== null && "bestDate",
    payload.placeCount > 0 && "places",
    payload.greenFlagCount + payload.redFlagCount > 0 && "flags",
    payload.newFaces.length > 0 && "newFaces",
    payload.badgeCodes.length > 0 && "badges",
    "summary",
  ];
  return pageIds.filter((pageId) => pageId !== false);
}

export function getStoryPerson({ peopleById }: StoryDetails, profileId: string): StoryPerson {
  return peopleById[profileId] ?? { id: profileId, name: "Someone", coverPath: null };
}

export function getStoryPlaceName({ placeNamesById }: StoryDetails, placeId: string): string {
  return placeNamesById[placeId] ?? "Somewhere";
}

const MIN_CHART_AXIS_MAX = 3;

/** Returns the count at the top of a month chart. The minimum keeps a single date from filling the chart. */
export function getChartAxisMax(dateCountsByMonth: number[]): number {
  return Math.max(MIN_CHART_AXIS_MAX, ...dateCountsByMonth);
}

/** `dateCountsByMonth` must hold at least one date. */
export function describeBusiestMonth(
  dateCountsByMonth: number[],
  possessive: "your" | "my" = "your",
): string {
  const maxCount = Math.max(...dateCountsByMonth);
  const months = dateCountsByMonth.flatMap((count, index) =>
    count === maxCount ? [formatMonth(index + 1)] : [],
  );
  if (months.length > 2) return `They were spread across ${possessive} year.`;
  if (months.length === 2) return `${months.join(" and ")} were ${possessive} busiest months.`;
  if (maxCount === 1) return `It happened in ${months[0]}.`;
  const isOnlyMonth = dateCountsByMonth.filter((count) => count > 0).length === 1;
  return isOnlyMonth ? `It all happened in ${months[0]}.` : `${months[0]} was ${possessive} busiest month.`;
}

export function describeFlags({ greenFlagCount, redFlagCount }: WrappedPayload): string {
  if (greenFlagCount > redFlagCount) return "You saw the good in people.";
  return greenFlagCount === redFlagCount ? "Open heart, open eyes." : "You trusted your gut.";
}
