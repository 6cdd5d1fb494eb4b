import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import type { TransformCallback } from "node:stream";
import { text } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";

import { OSMTransform } from "osm-pbf-parser-node";

export type OsmTags = Record<string, string | undefined>;

export type OsmElement = { id: number; tags?: OsmTags } & (
  | { type: "node"; lat: number; lon: number }
  | { type: "way"; refs: number[] }
  | { type: "relation"; members: { type: string; ref: number; role: string }[] }
);

const SIGNATURE_BYTE_COUNT = 32;

/** OSMTransform throws from `_transform` on a corrupt block, which would be an uncaught exception. */
class PbfDecoder extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback): void {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      this.destroy(new Error("Cannot decode a block", { cause: error }));
    }
  }
}

/** Streams the elements of the OpenStreetMap PBF file at `filePath` to `onElement`, in file order. */
export async function readPbfFile(
  filePath: string,
  onElement: (element: OsmElement) => void,
  onProgress: (fraction: number) => void,
): Promise<void> {
  // The decoder would buffer the whole of a file in another format before rejecting it.
  const signature = await text(createReadStream(filePath, { end: SIGNATURE_BYTE_COUNT }));
  if (!signature.includes("OSMHeader")) {
    throw new Error(`${filePath} is not an OpenStreetMap PBF file`);
  }

  const { size } = await stat(filePath);
  const fileStream = createReadStream(filePath);
  try {
    await pipeline(fileStream, new PbfDecoder(), async (blocks: AsyncIterable<OsmElement[]>) => {
      for await (const elements of blocks) {
        elements.forEach((element) => onElement(element));
        onProgress(fileStream.bytesRead / size);
      }
    });
  } catch (error) {
    throw new Error(`${filePath} is truncated, corrupt or not zlib-compressed`, { cause: error });
  }
}
