import type { GeoCoordinates } from "@fondly/api-contract";

import { formatCount } from "./text-format";

export interface Distance {
  driveKm: number;
  /** Null for an estimate that is too long to drive. */
  driveMinutes: number | null;
  isEstimate: boolean;
}

const EARTH_RADIUS_KM = 6371;
const KM_PER_MILE = 1.609344;

// An estimate drives its first straight-line kilometres on town streets, and the rest on highways.
const TOWN_LEG = { maxStraightKm: 15, detourFactor: 1.45, speedKmh: 44 };
const HIGHWAY_LEG = { detourFactor: 1.2, speedKmh: 90 };
const MAX_DRIVABLE_STRAIGHT_KM = 1500;

/** Two addresses that are known only by their town share one position, which must not read as "0 km". */
const MIN_DISPLAYED_KM = 0.2;
const MAX_DISPLAYED_MINUTES = 90;

function calculateStraightKm(from: GeoCoordinates, to: GeoCoordinates): number {
  const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Estimates the drive from the straight line between `from` and `to`. */
export function estimateDistance(from: GeoCoordinates, to: GeoCoordinates): Distance {
  const straightKm = calculateStraightKm(from, to);
  if (straightKm > MAX_DRIVABLE_STRAIGHT_KM)
    return { driveKm: straightKm, driveMinutes: null, isEstimate: true };

  const townKm = Math.min(straightKm, TOWN_LEG.maxStraightKm) * TOWN_LEG.detourFactor;
  const highwayKm = Math.max(0, straightKm - TOWN_LEG.maxStraightKm) * HIGHWAY_LEG.detourFactor;
  const driveHours = townKm / TOWN_LEG.speedKmh + highwayKm / HIGHWAY_LEG.speedKmh;
  return { driveKm: townKm + highwayKm, driveMinutes: Math.round(driveHours * 60), isEstimate: true };
}

/** Returns "14 min" or "2h 5m". */
function formatRouteTime(driveMinutes: number): string {
  if (driveMinutes <= MAX_DISPLAYED_MINUTES) return `${Math.max(1, driveMinutes)} min`;
  return `${Math.floor(driveMinutes / 60)}h ${driveMinutes % 60}m`;
}

/** Returns "~4 min", "~25 min" or "~2.5 h". */
function formatEstimatedTime(driveMinutes: number): string {
  if (driveMinutes > MAX_DISPLAYED_MINUTES) return `~${Math.round(driveMinutes / 30) / 2} h`;
  return `~${formatRouteTime(driveMinutes < 10 ? driveMinutes : Math.round(driveMinutes / 5) * 5)}`;
}

function formatLength({ driveKm, isEstimate }: Distance, usesMiles: boolean): string {
  const unit = usesMiles ? "mi" : "km";
  const length = usesMiles ? driveKm / KM_PER_MILE : driveKm;
  const digits = isEstimate ? length.toPrecision(length < 10 ? 1 : 2) : length.toFixed(length < 10 ? 1 : 0);
  return formatCount(Number(digits), unit, unit);
}

/** Returns a figure and its label: "14 min" and "5.2 mi drive", or "~15 min" and "about 12 km". */
export function formatDistance(distance: Distance, usesMiles: boolean): { value: string; label: string } {
  const { driveKm, driveMinutes, isEstimate } = distance;
  if (driveKm < MIN_DISPLAYED_KM) return { value: "Nearby", label: "same area" };

  const length = formatLength(distance, usesMiles);
  if (driveMinutes === null) return { value: "Far away", label: `about ${length}` };
  return isEstimate
    ? { value: formatEstimatedTime(driveMinutes), label: `about ${length}` }
    : { value: formatRouteTime(driveMinutes), label: `${length} drive` };
}
