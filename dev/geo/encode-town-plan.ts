import { OsmDocument } from "./osm-document";
import {
  convertOffset,
  getHouseOffset,
  getHousePosition,
  type Offset,
  type StreetPlan,
  type TownPlan,
} from "./town-plan";

const VENUE_OUTLINE: Offset[] = [
  [-8, -8],
  [8, -8],
  [8, 8],
  [-8, 8],
  [-8, -8],
];

function isOnStreet([east, north]: Offset, { from, to }: StreetPlan): boolean {
  return east >= from[0] && east <= to[0] && north >= from[1] && north <= to[1];
}

/** Returns the ends of `street` and its junctions with `streets`, in order. May repeat a point. */
function listVertices(street: StreetPlan, streets: StreetPlan[]): Offset[] {
  const junctions = streets.flatMap((other) => {
    const crossings: Offset[] = [
      [street.from[0], other.from[1]],
      [other.from[0], street.from[1]],
    ];
    return crossings.filter((crossing) => isOnStreet(crossing, street) && isOnStreet(crossing, other));
  });
  return [street.from, ...junctions, street.to].sort(
    (first, second) => first[0] - second[0] || first[1] - second[1],
  );
}

/** Returns `plan` as the content of an `.osm.pbf` file. */
export function encodeTownPlan(plan: TownPlan): Buffer {
  const osmDocument = new OsmDocument();
  const vertexIds = new Map<string, number>();

  function getVertexId(offset: Offset): number {
    const nodeId = vertexIds.get(offset.join()) ?? osmDocument.addNode(convertOffset(plan, offset));
    vertexIds.set(offset.join(), nodeId);
    return nodeId;
  }

  function createAddressTags(streetName: string, houseNumber: number): Record<string, string> {
    return {
      "addr:street": streetName,
      "addr:housenumber": String(houseNumber),
      "addr:postcode": plan.postcode,
    };
  }

  osmDocument.addNode(plan.center, { place: "town", name: plan.name, population: "30000" });
  for (const { name, course } of plan.rivers) {
    osmDocument.addWay(course.map(getVertexId), { waterway: "river", name });
  }
  for (const street of plan.streets) {
    const nodeIds = new Set(listVertices(street, plan.streets).map(getVertexId));
    osmDocument.addWay([...nodeIds], { highway: "residential", name: street.name, ...street.tags });
    for (let houseNumber = 1; houseNumber <= street.houseCount; houseNumber++) {
      osmDocument.addNode(
        getHousePosition(plan, street.name, houseNumber),
        createAddressTags(street.name, houseNumber),
      );
    }
  }
  for (const { name, streetName, houseNumber, elementType, tags } of plan.venues) {
    const venueTags = { name, ...tags, ...createAddressTags(streetName, houseNumber) };
    const [east, north] = getHouseOffset(plan, streetName, houseNumber);
    const addOutline = (): number[] =>
      VENUE_OUTLINE.map((corner) => getVertexId([east + corner[0], north + corner[1]]));
    if (elementType === "node") osmDocument.addNode(convertOffset(plan, [east, north]), venueTags);
    if (elementType === "way") osmDocument.addWay(addOutline(), venueTags);
    if (elementType === "relation") osmDocument.addMultipolygon(osmDocument.addWay(addOutline()), venueTags);
  }
  return osmDocument.encodePbf();
}
