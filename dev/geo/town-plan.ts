import type { GeoCoordinates } from "@fondly/api-contract";

/** Metres east and north of the town's centre. */
export type Offset = [east: number, north: number];

/** A straight street that runs west to east or south to north. Streets are joined where they cross. */
export interface StreetPlan {
  name: string;
  from: Offset;
  to: Offset;
  /** Houses are numbered from 1 at `from`, evenly spaced, with odd and even numbers on opposite sides. */
  houseCount: number;
  tags?: Record<string, string>;
}

interface VenuePlan {
  name: string;
  streetName: string;
  houseNumber: number;
  elementType: "node" | "way" | "relation";
  tags: Record<string, string>;
}

export interface TownPlan {
  name: string;
  postcode: string;
  center: GeoCoordinates;
  streets: StreetPlan[];
  venues: VenuePlan[];
  rivers: { name: string; course: Offset[] }[];
}

const METERS_PER_DEGREE = 111_200;
const HOUSE_SETBACK_METERS = 20;

export function convertOffset({ center }: TownPlan, [east, north]: Offset): GeoCoordinates {
  return {
    lat: center.lat + north / METERS_PER_DEGREE,
    lng: center.lng + east / METERS_PER_DEGREE / Math.cos((center.lat * Math.PI) / 180),
  };
}

export function getHouseOffset(plan: TownPlan, streetName: string, houseNumber: number): Offset {
  const street = plan.streets.find(({ name }) => name === streetName);
  if (!street) {
    throw new Error(`${plan.name} has no street named "${streetName}"`);
  }
  const { from, to, houseCount } = street;
  const fraction = houseNumber / (houseCount + 1);
  const setback = houseNumber % 2 === 0 ? HOUSE_SETBACK_METERS : -HOUSE_SETBACK_METERS;
  const getComponent = (axis: 0 | 1): number => from[axis] + ((to[axis] - from[axis]) * fraction || setback);
  return [getComponent(0), getComponent(1)];
}

export function getHousePosition(plan: TownPlan, streetName: string, houseNumber: number): GeoCoordinates {
  return convertOffset(plan, getHouseOffset(plan, streetName, houseNumber));
}
