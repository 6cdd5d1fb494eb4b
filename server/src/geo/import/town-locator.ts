import { type GeoCoordinates, normalizeAddressText } from "@fondly/api-contract";
import { minBy } from "es-toolkit";

import { calculateDistanceKm, PointGrid } from "../geometry";
import type { Town } from "../world-towns";
import type { Feature } from "./features";

type District = Feature & { kind: "district" };

const TOWN_CELL_DEGREES = 0.2;
const REMOTE_TOWN_CELL_DEGREES = 3;
const DISTRICT_CELL_DEGREES = 0.03;
const DISTRICT_RADIUS_KM = 1.5;
const DUPLICATE_TOWN_DISTANCE_KM = 10;
const PEOPLE_PER_SQUARE_KM = 3000;
// Postal towns reach well beyond the built-up area.
const POSTAL_AREA_MARGIN_KM = 3;

function estimateRadiusKm({ population }: Town): number {
  return Math.sqrt(Math.max(population, 500) / PEOPLE_PER_SQUARE_KM / Math.PI);
}

/** Finds the town of a position from town centres, since an extract rarely has complete boundaries. */
export class TownLocator {
  /** The towns of the extract that GeoNames lacks. */
  readonly additionalTowns: Town[];
  private readonly worldTowns: Town[];
  private readonly remoteTownGrid: PointGrid<Town>;
  private readonly townGrid: PointGrid<Town>;
  private readonly districtGrid: PointGrid<District>;

  constructor(worldTowns: Town[], features: Feature[]) {
    this.worldTowns = worldTowns;
    this.remoteTownGrid = new PointGrid(worldTowns, REMOTE_TOWN_CELL_DEGREES);
    this.districtGrid = new PointGrid(
      features.filter((feature) => feature.kind === "district"),
      DISTRICT_CELL_DEGREES,
    );
    // An additional town takes its state and country from the GeoNames town that it lies in.
    this.townGrid = new PointGrid(worldTowns, TOWN_CELL_DEGREES);
    this.additionalTowns = features
      .filter((feature) => feature.kind === "town")
      .filter((town) => !this.isKnownTown(town))
      .map(({ name, population, lat, lng }) => ({
        ...this.findTown({ lat, lng }),
        name,
        population,
        lat,
        lng,
      }));
    this.townGrid = new PointGrid([...worldTowns, ...this.additionalTowns], TOWN_CELL_DEGREES);
  }

  /** Returns the nearest town, with distance discounted by size so that a city keeps its outskirts. */
  findTown(position: GeoCoordinates): Town {
    const getWeightedDistance = (town: Town): number =>
      calculateDistanceKm(position, town) / Math.sqrt(estimateRadiusKm(town));
    const town =
      minBy(this.townGrid.listNeighbors(position), getWeightedDistance) ??
      minBy(this.remoteTownGrid.listNeighbors(position), getWeightedDistance) ??
      minBy(this.worldTowns, getWeightedDistance);
    if (!town) {
      throw new Error("worldTowns is empty");
    }
    return town;
  }

  /** Returns the names of the districts around `position`, nearest first. */
  listDistrictNames(position: GeoCoordinates): string[] {
    return this.districtGrid
      .listNeighbors(position)
      .filter((district) => calculateDistanceKm(position, district) <= DISTRICT_RADIUS_KM)
      .sort((first, second) => calculateDistanceKm(position, first) - calculateDistanceKm(position, second))
      .map((district) => district.name);
  }

  /** Returns every town and district name that a resident of `position` might write in an address. */
  listAreaNames(position: GeoCoordinates): string[] {
    const towns = this.townGrid
      .listNeighbors(position)
      .filter(
        (town) => calculateDistanceKm(position, town) <= estimateRadiusKm(town) + POSTAL_AREA_MARGIN_KM,
      );
    return [...towns.map((town) => town.name), ...this.listDistrictNames(position)];
  }

  private isKnownTown(town: GeoCoordinates & { name: string }): boolean {
    return this.townGrid
      .listNeighbors(town)
      .filter((neighbor) => calculateDistanceKm(town, neighbor) <= DUPLICATE_TOWN_DISTANCE_KM)
      .some((neighbor) => normalizeAddressText(neighbor.name) === normalizeAddressText(town.name));
  }
}
