import { normalizeAddressText } from "@fondly/api-contract";
import { maxBy, memoize, minBy, uniq, uniqBy } from "es-toolkit";

import {
  formatStreetLine,
  HOUSE_NUMBER_SEPARATOR,
  joinAddressParts,
  parseHouseNumber,
} from "../address-format";
import { calculateCentroid, calculateDistanceKm, PointGrid } from "../geometry";
import type { House, IndexedPlace } from "../places";
import { convertTownToPlace, formatTownContext } from "../town-index";
import type { Town } from "../world-towns";
import type { Feature } from "./features";
import { TownLocator } from "./town-locator";

type StreetFeature = Feature & { kind: "road" | "house" };

// Features of one name that are more than about 1.5 km apart belong to different streets.
const STREET_CELL_DEGREES = 0.01;
// Equal to the largest cities: an operator imports the region where the users live.
const REGION_IMPORTANCE = 2.1;

function listGroups<Item>(items: Item[], getKey: (item: Item) => unknown): Item[][] {
  const groups = new Map<unknown, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** Returns the most frequent non-empty text, or "" if there is none. */
function findMostFrequent(texts: string[]): string {
  return maxBy(listGroups(texts.filter(Boolean), String), (group) => group.length)?.[0] ?? "";
}

/** Splits a street by `addr:city`. An untagged feature follows its tagged neighbours, or else the nearest town. */
function splitStreetByTown(features: StreetFeature[], locator: TownLocator): StreetFeature[][] {
  const townNames = new Map<StreetFeature, string>();
  for (const neighbors of listGroups(features, (feature) => locator.findTown(feature))) {
    const taggedName = findMostFrequent(neighbors.map((feature) => feature.townName));
    const defaultName = taggedName || locator.findTown(calculateCentroid(neighbors)).name;
    neighbors.forEach((feature) => townNames.set(feature, (feature.townName || defaultName).toLowerCase()));
  }
  return listGroups(features, (feature) => townNames.get(feature));
}

function listHouses({ houseNumbers, postcode, lat, lng }: StreetFeature): House[] {
  return uniq([houseNumbers, ...houseNumbers.split(HOUSE_NUMBER_SEPARATOR)])
    .map(parseHouseNumber)
    .filter((houseNumber) => houseNumber !== null)
    .map(({ label, key, value }) => ({ label, key, value, postcode, lat, lng }));
}

function buildStreet(features: StreetFeature[], locator: TownLocator): IndexedPlace {
  // The centroid of a curved street can be far from the street itself.
  const centroid = calculateCentroid(features);
  const { lat, lng } = minBy(features, (feature) => calculateDistanceKm(centroid, feature)) ?? centroid;
  const town = locator.findTown({ lat, lng });
  const townName = findMostFrequent(features.map((feature) => feature.townName)) || town.name;
  const houses = uniqBy(features.flatMap(listHouses), (house) => house.key);
  return {
    kind: "street",
    name: findMostFrequent(features.map((feature) => feature.streetName)),
    detail: joinAddressParts([townName, town.stateName]),
    townName,
    countryCode: town.countryCode,
    lat,
    lng,
    importance: REGION_IMPORTANCE + Math.log10(1 + houses.length) / 10,
    houses,
    postcodes: uniq(features.map((feature) => feature.postcode)),
    contextText: [townName, ...locator.listAreaNames({ lat, lng }), formatTownContext(town)].join(" "),
  };
}

/** Builds the streets that share one name. Namesakes within a town are told apart by their district. */
function buildNamesakeStreets(features: StreetFeature[], locator: TownLocator): IndexedPlace[] {
  const streets = new PointGrid(features, STREET_CELL_DEGREES)
    .listClusters()
    .flatMap((cluster) => splitStreetByTown(cluster, locator))
    .map((streetFeatures) => buildStreet(streetFeatures, locator));
  return listGroups(streets, (street) => street.detail).flatMap((namesakes) =>
    namesakes.map((street) => {
      const [districtName = ""] = namesakes.length > 1 ? locator.listDistrictNames(street) : [];
      return { ...street, detail: joinAddressParts([districtName, ...street.detail.split(", ")]) };
    }),
  );
}

function buildVenue(venue: Feature & { kind: "venue" }, locator: TownLocator): IndexedPlace {
  const town = locator.findTown(venue);
  const townName = venue.townName || town.name;
  const firstLine = venue.streetName
    ? formatStreetLine(venue.houseNumbers, { name: venue.streetName, countryCode: town.countryCode })
    : (locator.listDistrictNames(venue)[0] ?? "");
  const detail = joinAddressParts([firstLine, townName, venue.postcode]);
  return {
    kind: "venue",
    name: venue.name,
    detail,
    townName,
    countryCode: town.countryCode,
    lat: venue.lat,
    lng: venue.lng,
    importance: REGION_IMPORTANCE,
    houses: [],
    postcodes: [],
    contextText: [venue.category, detail, ...locator.listAreaNames(venue), formatTownContext(town)].join(" "),
  };
}

/** Groups the features of an extract into streets with their houses, venues, and towns that GeoNames lacks. */
export function buildPlaces(features: Feature[], worldTowns: Town[]): IndexedPlace[] {
  const locator = new TownLocator(worldTowns, features);
  const getNameKey = memoize(normalizeAddressText);
  const streetFeatures = features.filter(
    (feature): feature is StreetFeature => feature.kind === "road" || feature.kind === "house",
  );
  return [
    ...listGroups(streetFeatures, (feature) => getNameKey(feature.streetName)).flatMap((namesakes) =>
      buildNamesakeStreets(namesakes, locator),
    ),
    ...features.filter((feature) => feature.kind === "venue").map((venue) => buildVenue(venue, locator)),
    ...locator.additionalTowns.map((town) => ({
      ...convertTownToPlace(town),
      importance: REGION_IMPORTANCE,
    })),
  ];
}
