import { formatZodiacSign, ZODIAC_SIGNS, type ZodiacSign } from "./zodiac";

export const BADGE_GROUPS = ["Zodiac", "Dates", "People", "Streaks", "Places", "Moments"] as const;
export type BadgeGroup = (typeof BADGE_GROUPS)[number];

/** A number measured over the journal. Only done, undeleted dates count. A sign or a "has" metric is 0 or 1. */
export type BadgeMetric =
  | ZodiacSign
  | "dateCount"
  | "profileCount"
  | "placeCount"
  | "elementCount"
  | "hasGreenFlag"
  | "hasRedFlag"
  | "hasTopRatedDate"
  | "savedYearCount"
  | "maxDatesWithProfile"
  | "maxDatesAtPlace"
  | "maxDatesInSevenDays"
  | "maxDatesOnWeekendDay"
  | "maxConsecutiveWeeks";

// prettier-ignore
const COUNT_BADGE_ROWS = [
  // code              group      name                metric              target  condition
  ["dates_1",          "Dates",   "First Date",       "dateCount",             1, "Log your first date."],
  ["dates_5",          "Dates",   "High Five",        "dateCount",             5, "Log 5 dates."],
  ["dates_10",         "Dates",   "Double Digits",    "dateCount",            10, "Log 10 dates."],
  ["dates_25",         "Dates",   "Out and About",    "dateCount",            25, "Log 25 dates."],
  ["dates_50",         "Dates",   "Golden Fifty",     "dateCount",            50, "Log 50 dates."],
  ["dates_100",        "Dates",   "Century Club",     "dateCount",           100, "Log 100 dates."],
  ["profiles_1",       "People",  "Meet Cute",        "profileCount",          1, "Add someone to your journal."],
  ["profiles_5",       "People",  "Small Circle",     "profileCount",          5, "Have 5 people in your journal."],
  ["profiles_10",      "People",  "Good Company",     "profileCount",         10, "Have 10 people in your journal."],
  ["profiles_25",      "People",  "Full Roster",      "profileCount",         25, "Have 25 people in your journal."],
  ["same_profile_3",   "People",  "Third Date",       "maxDatesWithProfile",   3, "Go on 3 dates with one person."],
  ["same_profile_10",  "People",  "Going Steady",     "maxDatesWithProfile",  10, "Go on 10 dates with one person."],
  ["busy_week",        "Streaks", "Busy Week",        "maxDatesInSevenDays",   3, "Go on 3 dates within 7 days."],
  ["streak_3",         "Streaks", "On a Roll",        "maxConsecutiveWeeks",   3, "Go on a date 3 weeks in a row. Weeks run Monday to Sunday."],
  ["streak_5",         "Streaks", "Hot Streak",       "maxConsecutiveWeeks",   5, "Go on a date 5 weeks in a row. Weeks run Monday to Sunday."],
  ["places_5",         "Places",  "Explorer",         "placeCount",            5, "Go on dates at 5 different places."],
  ["places_10",        "Places",  "Mapmaker",         "placeCount",           10, "Go on dates at 10 different places."],
  ["same_place_3",     "Places",  "The Regular",      "maxDatesAtPlace",       3, "Go on 3 dates at one place."],
  ["first_green_flag", "Moments", "Good Sign",        "hasGreenFlag",          1, "Note a green flag."],
  ["first_red_flag",   "Moments", "Eyes Open",        "hasRedFlag",            1, "Note a red flag."],
  ["rating_10",        "Moments", "Perfect Ten",      "hasTopRatedDate",       1, "Rate a date 10 out of 10."],
  ["weekend_double",   "Moments", "Double Feature",   "maxDatesOnWeekendDay",  2, "Go on 2 dates on one Saturday or one Sunday."],
  ["all_elements",     "Moments", "Four Elements",    "elementCount",          4, "Go on dates with a fire, an earth, an air and a water sign."],
  ["wrapped_year",     "Moments", "That's a Wrap",    "savedYearCount",        1, "Open a past year's Wrapped to save it."],
] as const;

export type BadgeCode = `zodiac_${ZodiacSign}` | (typeof COUNT_BADGE_ROWS)[number][0];

/** A badge is earned when a date is saved as done and `metric` is at least `target`. */
export interface BadgeDefinition {
  code: BadgeCode;
  group: BadgeGroup;
  name: string;
  metric: BadgeMetric;
  target: number;
  condition: string;
}

function defineZodiacBadge(sign: ZodiacSign): BadgeDefinition {
  const name = formatZodiacSign(sign);
  const condition = `Go on a date with ${name.startsWith("A") ? "an" : "a"} ${name}.`;
  return { code: `zodiac_${sign}`, group: "Zodiac", name, metric: sign, target: 1, condition };
}

export const BADGE_DEFINITIONS: BadgeDefinition[] = [
  ...ZODIAC_SIGNS.map(defineZodiacBadge),
  ...COUNT_BADGE_ROWS.map(([code, group, name, metric, target, condition]) => ({
    code,
    group,
    name,
    metric,
    target,
    condition,
  })),
];

/** Returns the definitions of `codes` in table order, without the codes that only a newer app version knows. */
export function findBadgeDefinitions(codes: string[]): BadgeDefinition[] {
  return BADGE_DEFINITIONS.filter(({ code }) => codes.includes(code));
}

export function getHighestTarget(metric: BadgeMetric): number {
  return Math.max(
    ...BADGE_DEFINITIONS.filter((badge) => badge.metric === metric).map(({ target }) => target),
  );
}
