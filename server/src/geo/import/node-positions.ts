import type { GeoCoordinates } from "@fondly/api-contract";
import { sortedIndexOf } from "es-toolkit/compat";

/** The positions of a fixed set of nodes. Typed arrays, because a Map is limited to 2^24 entries. */
export class NodePositions {
  private readonly sortedNodeIds: Float64Array;
  private readonly lats: Float64Array;
  private readonly lngs: Float64Array;

  constructor(nodeIds: number[]) {
    this.sortedNodeIds = Float64Array.from(nodeIds).sort();
    this.lats = new Float64Array(nodeIds.length).fill(NaN);
    this.lngs = new Float64Array(nodeIds.length);
  }

  /** Ignores a `nodeId` outside the set. */
  setPosition(nodeId: number, { lat, lng }: GeoCoordinates): void {
    const index = sortedIndexOf(this.sortedNodeIds, nodeId);
    if (index >= 0) {
      this.lats[index] = lat;
      this.lngs[index] = lng;
    }
  }

  /** Omits nodes without a position: an extract cuts the ways that cross its border. */
  listPositions(nodeIds: number[]): GeoCoordinates[] {
    return nodeIds
      .map((nodeId) => sortedIndexOf(this.sortedNodeIds, nodeId))
      .map((index) => ({ lat: this.lats[index] ?? NaN, lng: this.lngs[index] ?? NaN }))
      .filter((position) => !Number.isNaN(position.lat));
  }
}
