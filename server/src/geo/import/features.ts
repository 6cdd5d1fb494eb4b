import type { GeoCoordinates } from "@fondly/api-contract";

import { calculateCentroid } from "../geometry";
import { NodePositions } from "./node-positions";
import { type FeatureProperties, parseOsmTags } from "./osm-tags";
import { type OsmElement, readPbfFile } from "./pbf-reader";

export type Feature = FeatureProperties & GeoCoordinates;
export type ProgressListener = (stage: string, fraction: number) => void;

/** A feature whose position is the centroid of `nodeIds`. */
interface UnresolvedFeature {
  properties: FeatureProperties;
  nodeIds: number[];
}

const AREA_SAMPLE_COUNT = 4;

/** Returns the middle node of a line, which lies on it, or evenly spaced nodes of an area's outline. */
function sampleNodeIds(nodeIds: number[]): number[] {
  if (nodeIds[0] !== nodeIds.at(-1)) {
    const middleIndex = Math.floor(nodeIds.length / 2);
    return nodeIds.slice(middleIndex, middleIndex + 1);
  }
  const step = Math.ceil((nodeIds.length - 1) / AREA_SAMPLE_COUNT);
  return nodeIds.slice(1).filter((_, index) => index % step === 0);
}

/**
 * Reads the houses, roads, venues and settlements of a PBF file. Relations refer to ways and ways to
 * nodes, which precede them in the file; one pass for each keeps only the referenced nodes in memory.
 */
export async function readFeatures(filePath: string, onProgress: ProgressListener): Promise<Feature[]> {
  const unresolvedFeatures: UnresolvedFeature[] = [];
  const relationNodeIdsByWayId = new Map<number, number[][]>();

  function readPass(stage: string, onElement: (element: OsmElement) => void): Promise<void> {
    return readPbfFile(filePath, onElement, (fraction) => onProgress(stage, fraction));
  }

  await readPass("Reading areas", (element) => {
    if (element.type !== "relation" || element.tags?.type !== "multipolygon") return;
    for (const properties of parseOsmTags(element.tags)) {
      const nodeIds: number[] = [];
      unresolvedFeatures.push({ properties, nodeIds });
      for (const { ref } of element.members.filter(({ type, role }) => type === "way" && role !== "inner")) {
        relationNodeIdsByWayId.set(ref, [...(relationNodeIdsByWayId.get(ref) ?? []), nodeIds]);
      }
    }
  });

  await readPass("Reading addresses, roads and venues", (element) => {
    if (element.type === "way") {
      relationNodeIdsByWayId
        .get(element.id)
        ?.forEach((nodeIds) => nodeIds.push(...sampleNodeIds(element.refs)));
    }
    if (element.type === "relation" || !element.tags) return;
    for (const properties of parseOsmTags(element.tags)) {
      const nodeIds = element.type === "way" ? sampleNodeIds(element.refs) : [element.id];
      unresolvedFeatures.push({ properties, nodeIds });
    }
  });

  const nodePositions = new NodePositions(unresolvedFeatures.flatMap((feature) => feature.nodeIds));
  await readPass("Reading positions", (element) => {
    if (element.type === "node")
      nodePositions.setPosition(element.id, { lat: element.lat, lng: element.lon });
  });

  return unresolvedFeatures.flatMap(({ properties, nodeIds }) => {
    const positions = nodePositions.listPositions(nodeIds);
    return positions.length > 0 ? [Object.assign(properties, calculateCentroid(positions))] : [];
  });
}
