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

/** Returns "14 min", "1 h 5 min" or, from 10 hours on, "12 h". */
function formatDriveTime(driveMinutes: number): string {
  if (driveMinutes < 60) return `${Math.max(1, driveMinutes)} min`;
  if (driveMinutes >= 600 || driveMinutes % 60 === 0) return `${Math.round(driveMinutes / 60)} h`;
  return `${Math.floor(driveMinutes / 60)} h ${driveMinutes % 60} min`;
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
    ? { value: `~${formatDriveTime(roundEstimatedMinutes(driveMinutes))}`, label: `about ${length}` }
    : { value: formatDriveTime(driveMinutes), label: `${length} drive` };
}

function roundEstimatedMinutes(driveMinutes: number): number {
  if (driveMinutes < 10) return driveMinutes;
  const stepMinutes = driveMinutes < 180 ? 5 : 60;
  return Math.round(driveMinutes / stepMinutes) * stepMinutes;
}
