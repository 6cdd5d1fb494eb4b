import {
  countElements,
  countMaxConsecutiveWeeks,
  countMaxDatesInSevenDays,
  countMaxDatesOnWeekendDay,
  type DayCount,
} from "@/domain/badge-metrics";
import { type BadgeDefinition, type BadgeMetric, getHighestTarget } from "@/domain/badges";
import { MAX_SCORE } from "@/domain/fields";
import { ZODIAC_SIGNS, type ZodiacSign } from "@/domain/zodiac";

import { COUNTED_DATES_SQL, COUNTED_FLAGS_SQL } from "./counted-rows";
import type { Reader } from "./database";

type MetricValues = Partial<Record<BadgeMetric, number>>;

/** One query, and the metrics that it yields. */
interface MetricSource {
  metrics: BadgeMetric[];
  readValues(reader: Reader): Promise<MetricValues>;
}

/** `sql` returns one row, with a column named `metric`. Its one parameter is the metric's highest target. */
function createSqlSource(metric: BadgeMetric, sql: string): MetricSource {
  return {
    metrics: [metric],
    readValues: async (reader) =>
      (await reader.selectRows<MetricValues>(sql, [getHighestTarget(metric)]))[0] ?? {},
  };
}

/** The metric is the number of rows that `rowsSql` returns. */
function createCountSource(metric: BadgeMetric, rowsSql: string): MetricSource {
  return createSqlSource(metric, `SELECT count(*) AS ${metric} FROM (${rowsSql} LIMIT ?)`);
}

/** The metric is the size of the largest group that `clauses` (FROM, GROUP BY) forms. */
function createLargestGroupSource(metric: BadgeMetric, clauses: string): MetricSource {
  // The largest of n distinct sizes is at least n, so the scan can stop there.
  return createSqlSource(
    metric,
    `SELECT coalesce(max(rowCount), 0) AS ${metric} FROM (SELECT DISTINCT count(*) AS rowCount ${clauses} LIMIT ?)`,
  );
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

// CROSS JOIN makes `places` the outer loop, so groups follow its index and need no sort.
const DATES_BY_PLACE_SQL = `FROM places CROSS JOIN (${COUNTED_DATES_SQL}) ON placeId = places.id GROUP BY placeKey`;

const METRIC_SOURCES: MetricSource[] = [
  { metrics: [...ZODIAC_SIGNS, "elementCount"], readValues: readZodiacValues },
  {
    metrics: ["maxDatesInSevenDays", "maxConsecutiveWeeks", "maxDatesOnWeekendDay"],
    readValues: readCalendarValues,
  },
  createCountSource("dateCount", `SELECT 1 FROM (${COUNTED_DATES_SQL})`),
  createCountSource("hasTopRatedDate", `SELECT 1 FROM (${COUNTED_DATES_SQL}) WHERE rating = ${MAX_SCORE}`),
  createCountSource("placeCount", `SELECT 1 ${DATES_BY_PLACE_SQL}`),
  createCountSource("profileCount", "SELECT 1 FROM profiles WHERE deletedAt IS NULL"),
  createCountSource("hasGreenFlag", `SELECT 1 FROM (${COUNTED_FLAGS_SQL}) WHERE kind = 'green'`),
  createCountSource("hasRedFlag", `SELECT 1 FROM (${COUNTED_FLAGS_SQL}) WHERE kind = 'red'`),
  createCountSource("savedYearCount", "SELECT 1 FROM wrapped_years"),
  createLargestGroupSource("maxDatesWithProfile", `FROM (${COUNTED_DATES_SQL}) GROUP BY profileId`),
  createLargestGroupSource("maxDatesAtPlace", DATES_BY_PLACE_SQL),
];

/**
 * Runs only the queries that `badges` need. A metric that is absent from the result is 0. A value is exact up to
 * the metric's highest target, where counting may stop.
 */
export async function readMetricValues(reader: Reader, badges: BadgeDefinition[]): Promise<MetricValues> {
  const values: MetricValues = {};
  for (const source of METRIC_SOURCES) {
    if (badges.some(({ metric }) => source.metrics.includes(metric))) {
      Object.assign(values, await source.readValues(reader));
    }
  }
  return values;
}
