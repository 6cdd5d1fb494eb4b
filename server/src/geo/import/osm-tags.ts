import type { OsmTags } from "./pbf-reader";

interface StreetAddress {
  streetName: string;
  /** Empty, one house number, or a list such as "2;4;6". */
  houseNumbers: string;
  postcode: string;
  townName: string;
}

export type FeatureProperties =
  | ({ kind: "road" | "house" } & StreetAddress)
  | ({ kind: "venue"; name: string; category: string } & StreetAddress)
  | { kind: "town"; name: string; population: number }
  | { kind: "district"; name: string };

const ROAD_TYPES = new Set([
  ...["motorway", "trunk", "primary", "secondary", "tertiary", "unclassified"],
  ...["residential", "living_street", "pedestrian", "service", "road", "track"],
]);
const VENUE_KEYS = ["amenity", "leisure", "tourism", "shop", "historic", "natural"];
const EXCLUDED_CATEGORIES = new Set([
  ...["atm", "bench", "bicycle_parking", "charging_station", "coastline", "information", "no"],
  ...["parcel_locker", "parking_entrance", "parking_space", "post_box", "recycling", "telephone"],
  ...["toilets", "tree", "vacant", "vending_machine", "waste_basket"],
]);
const DEFAULT_POPULATIONS = new Map([
  ["city", 100_000],
  ["town", 10_000],
  ["village", 1000],
]);
const DISTRICT_TYPES = new Set(["borough", "suburb", "quarter", "neighbourhood", "hamlet"]);

function getVenueCategory(tags: OsmTags): string | undefined {
  if (tags.railway === "station") {
    return "railway train station";
  }
  return VENUE_KEYS.map((key) => tags[key]).find((value) => value && !EXCLUDED_CATEGORIES.has(value));
}

/** Returns what an element with `tags` contributes. A café with a house number is a venue and a house. */
export function parseOsmTags(tags: OsmTags): FeatureProperties[] {
  const { name, highway = "", place = "" } = tags;
  const address: StreetAddress = {
    streetName: tags["addr:street"] ?? tags["addr:place"] ?? "",
    houseNumbers: tags["addr:housenumber"] ?? "",
    postcode: tags["addr:postcode"] ?? "",
    townName: tags["addr:city"] ?? "",
  };
  const features: FeatureProperties[] = address.streetName ? [{ kind: "house", ...address }] : [];
  if (!name) {
    return features;
  }

  const category = getVenueCategory(tags);
  const defaultPopulation = DEFAULT_POPULATIONS.get(place);
  if (ROAD_TYPES.has(highway)) {
    features.push({ kind: "road", ...address, streetName: name, houseNumbers: "" });
  } else if (defaultPopulation) {
    const population = Number(tags.population);
    features.push({ kind: "town", name, population: population > 0 ? population : defaultPopulation });
  } else if (DISTRICT_TYPES.has(place)) {
    features.push({ kind: "district", name });
  } else if (category) {
    features.push({ kind: "venue", name, category, ...address });
  }
  return features;
}
