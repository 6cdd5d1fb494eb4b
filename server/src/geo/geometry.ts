import type { GeoCoordinates } from "@fondly/api-contract";

export const KM_PER_DEGREE = 111.2;

/** Equirectangular approximation: accurate between neighbouring towns, and adequate to rank distant ones. */
export function calculateDistanceKm(from: GeoCoordinates, to: GeoCoordinates): number {
  const latDelta = to.lat - from.lat;
  const lngDelta = (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180);
  return KM_PER_DEGREE * Math.sqrt(latDelta ** 2 + lngDelta ** 2);
}

export function calculateCentroid(points: GeoCoordinates[]): GeoCoordinates {
  return {
    lat: points.reduce((sum, point) => sum + point.lat, 0) / points.length,
    lng: points.reduce((sum, point) => sum + point.lng, 0) / points.length,
  };
}

// A cell key is rowIndex * ROW_STRIDE + columnIndex, unique for cells of 0.001 degrees or more.
const ROW_STRIDE = 400_000;
const NEIGHBOR_OFFSETS = [-ROW_STRIDE, 0, ROW_STRIDE].flatMap((offset) => [offset - 1, offset, offset + 1]);

/** A spatial hash of points in square cells of `cellDegrees`. */
export class PointGrid<Point extends GeoCoordinates> {
  private readonly cells = new Map<number, Point[]>();
  private readonly cellDegrees: number;

  constructor(points: Point[], cellDegrees: number) {
    this.cellDegrees = cellDegrees;
    for (const point of points) {
      const cellKey = this.getCellKey(point);
      const cell = this.cells.get(cellKey) ?? [];
      cell.push(point);
      this.cells.set(cellKey, cell);
    }
  }

  /** Returns the points in the cell of `center` and in the eight cells around it. */
  listNeighbors(center: GeoCoordinates): Point[] {
    const cellKey = this.getCellKey(center);
    return NEIGHBOR_OFFSETS.flatMap((offset) => this.cells.get(cellKey + offset) ?? []);
  }

  /** Returns the points of each connected component of occupied cells. */
  listClusters(): Point[][] {
    const unvisitedKeys = new Set(this.cells.keys());
    const clusters: Point[][] = [];
    for (const startKey of unvisitedKeys) {
      unvisitedKeys.delete(startKey);
      const clusterKeys = [startKey];
      for (const cellKey of clusterKeys) {
        for (const offset of NEIGHBOR_OFFSETS) {
          if (unvisitedKeys.delete(cellKey + offset)) clusterKeys.push(cellKey + offset);
        }
      }
      clusters.push(clusterKeys.flatMap((cellKey) => this.cells.get(cellKey) ?? []));
    }
    return clusters;
  }

  private getCellKey({ lat, lng }: GeoCoordinates): number {
    return Math.floor(lat / this.cellDegrees) * ROW_STRIDE + Math.floor(lng / this.cellDegrees);
  }
}
