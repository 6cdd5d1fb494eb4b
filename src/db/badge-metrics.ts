import {
  countElements,
  countMaxConsecutiveWeeks,
  countMaxDatesInSevenDays,
  countMaxDatesOnWeekendDay,
  type DayCount,
} from "@/domain/badge-metrics";
import type { BadgeDefinition, BadgeMetric } from "@/domain/badges";
import { MAX_SCORE } from "@/domain/fields";
import { ZODIAC_SIGNS, type ZodiacSign } from "@/domain/zodiac";

import type { Reader } from "./database";
import { COUNTED_DATES_SQL, COUNTED_FLAGS_SQL } from "./counted-rows";

export type MetricValues = Partial<Record<BadgeMetric, number>>;

/** One query, and the metrics that it yields. */
interface MetricSource {
  metrics: BadgeMetric[];
  readValues(reader: Reader): Promise<MetricValues>;
}

/** `sql` returns one row, with a column for each of `metrics`. */
function createSqlSource(metrics: BadgeMetric[], sql: string): MetricSource {
  return { metrics, readValues: async (reader) => (await reader.selectRows<MetricValues>(sql))[0] ?? {} };
}

async function readZodiacValues(reader: Reader): Promise<MetricValues> {
  const rows = await reader.selectRows<{ zodiac: ZodiacSign }>(
    `SELECT DISTINCT zodiac FROM profiles
     WHERE zodiac IS NOT NULL AND EXISTS (SELECT 1 FROM (${COUNTED_DATES_SQL}) WHERE profileId = profiles.id)`,
  );
  const signs = rows.map(({ zodiac }) => zodiac);
  return { ...Object.fromEntries(signs.map((sign) => [sign, 1])), elementCount: countElements(signs) };
}

async function readCalendarValues(reader: Reader): Promise<MetricValues> {
  const days = await reader.selectRows<DayCount>(
    `SELECT unixepoch(localDay) / 86400 AS dayNumber, count(*) AS dateCount
     FROM (${COUNTED_DATES_SQL}) GROUP BY localDay ORDER BY localDay`,
  );
  return {
    maxDatesInSevenDays: countMaxDatesInSevenDays(days),
    maxConsecutiveWeeks: countMaxConsecutiveWeeks(days),
    maxDatesOnWeekendDay: countMaxDatesOnWeekendDay(days),
  };
}

const METRIC_SOURCES: MetricSource[] = [
  { metrics: [...ZODIAC_SIGNS, "elementCount"], readValues: readZodiacValues },
  {
    metrics: ["maxDatesInSevenDays", "maxConsecutiveWeeks", "maxDatesOnWeekendDay"],
    readValues: readCalendarValues,
  },
  createSqlSource(
    ["dateCount", "maxDatesWithProfile"],
    `SELECT total(rowCount) AS dateCount, coalesce(max(rowCount), 0) AS maxDatesWithProfile
     FROM (SELECT count(*) AS rowCount FROM (${COUNTED_DATES_SQL}) GROUP BY profileId)`,
  ),
  createSqlSource(
    ["hasTopRatedDate"],
    `SELECT EXISTS (SELECT 1 FROM (${COUNTED_DATES_SQL}) WHERE rating = ${MAX_SCORE}) AS hasTopRatedDate`,
  ),
  createSqlSource(
    ["placeCount", "maxDatesAtPlace"],
    `SELECT count(*) AS placeCount, coalesce(max(visitCount), 0) AS maxDatesAtPlace
     FROM (SELECT sum(rowCount) AS visitCount
           FROM (SELECT placeId, count(*) AS rowCount FROM (${COUNTED_DATES_SQL}) GROUP BY placeId)
           JOIN places ON places.id = placeId GROUP BY placeKey)`,
  ),
  createSqlSource(["profileCount"], "SELECT count(*) AS profileCount FROM profiles WHERE deletedAt IS NULL"),
  createSqlSource(
    ["hasGreenFlag", "hasRedFlag"],
    `SELECT EXISTS (SELECT 1 FROM (${COUNTED_FLAGS_SQL}) WHERE kind = 'green') AS hasGreenFlag,
       EXISTS (SELECT 1 FROM (${COUNTED_FLAGS_SQL}) WHERE kind = 'red') AS hasRedFlag`,
  ),
  createSqlSource(["savedYearCount"], "SELECT count(*) AS savedYearCount FROM wrapped_years"),
];

/** Runs only the queries that `badges` need. A metric that is absent from the result is 0. */
export async function readMetricValues(reader: Reader, badges: BadgeDefinition[]): Promise<MetricValues> {
  const values: MetricValues = {};
  for (const source of METRIC_SOURCES) {
    if (badges.some(({ metric }) => source.metrics.includes(metric))) {
      Object.assign(values, await source.readValues(reader));
    }
  }
  return values;
}
