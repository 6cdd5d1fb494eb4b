// Field numbers are those of https://wiki.openstreetmap.org/wiki/PBF_Format.
import { deflateSync } from "node:zlib";

import type { GeoCoordinates } from "@fondly/api-contract";
import Pbf from "pbf";

type Tags = Record<string, string>;
type MessageWriter = (message: Pbf) => void;

const COORDINATE_UNITS_PER_DEGREE = 1e7;
const WAY_MEMBER_TYPE = 1;

function encodeMessage(writeFields: MessageWriter): Uint8Array {
  const message = new Pbf();
  writeFields(message);
  return message.finish();
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeFileBlock(type: "OSMHeader" | "OSMData", writeFields: MessageWriter): Buffer {
  const content = encodeMessage(writeFields);
  const blob = encodeMessage((message) => {
    message.writeVarintField(2, content.length);
    message.writeBytesField(3, deflateSync(content));
  });
  const header = encodeMessage((message) => {
    message.writeStringField(1, type);
    message.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

/** Collects OpenStreetMap elements and encodes them as a PBF file. Each `add` method returns the new id. */
export class OsmDocument {
  private readonly stringIndexes = new Map([["", 0]]);
  private readonly nodes: Uint8Array[] = [];
  private readonly ways: Uint8Array[] = [];
  private readonly relations: Uint8Array[] = [];

  addNode({ lat, lng }: GeoCoordinates, tags: Tags = {}): number {
    return this.addElement(this.nodes, tags, (message) => {
      message.writeSVarintField(1, this.nodes.length + 1);
      message.writeSVarintField(8, Math.round(lat * COORDINATE_UNITS_PER_DEGREE));
      message.writeSVarintField(9, Math.round(lng * COORDINATE_UNITS_PER_DEGREE));
    });
  }

  addWay(nodeIds: number[], tags: Tags = {}): number {
    return this.addElement(this.ways, tags, (message) => {
      message.writeVarintField(1, this.ways.length + 1);
      message.writePackedSVarint(8, encodeDeltas(nodeIds));
    });
  }

  addMultipolygon(outerWayId: number, tags: Tags): number {
    return this.addElement(this.relations, { type: "multipolygon", ...tags }, (message) => {
      message.writeVarintField(1, this.relations.length + 1);
      message.writePackedVarint(8, [this.internString("outer")]);
      message.writePackedSVarint(9, [outerWayId]);
      message.writePackedVarint(10, [WAY_MEMBER_TYPE]);
    });
  }

  encodePbf(): Buffer {
    const headerBlock = encodeFileBlock("OSMHeader", (header) =>
      header.writeStringField(4, "OsmSchema-V0.6"),
    );
    const stringTable = encodeMessage((table) =>
      this.stringIndexes.forEach((_, text) => table.writeStringField(1, text)),
    );
    const groups = [
      { fieldNumber: 1, elements: this.nodes },
      { fieldNumber: 3, elements: this.ways },
      { fieldNumber: 4, elements: this.relations },
    ];
    const dataBlocks = groups.map(({ fieldNumber, elements }) =>
      encodeFileBlock("OSMData", (block) => {
        block.writeBytesField(1, stringTable);
        block.writeBytesField(
          2,
          encodeMessage((group) =>
            elements.forEach((element) => group.writeBytesField(fieldNumber, element)),
          ),
        );
      }),
    );
    return Buffer.concat([headerBlock, ...dataBlocks]);
  }

  private addElement(elements: Uint8Array[], tags: Tags, writeFields: MessageWriter): number {
    return elements.push(
      encodeMessage((message) => {
        writeFields(message);
        message.writePackedVarint(
          2,
          Object.keys(tags).map((key) => this.internString(key)),
        );
        message.writePackedVarint(
          3,
          Object.values(tags).map((value) => this.internString(value)),
        );
      }),
    );
  }

  private internString(text: string): number {
    const index = this.stringIndexes.get(text) ?? this.stringIndexes.size;
    this.stringIndexes.set(text, index);
    return index;
  }
}
