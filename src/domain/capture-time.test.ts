import fc from "fast-check";

import { parseExifTime, readVideoTime } from "./capture-time";

describe("parseExifTime", () => {
  it.each([
    [{ DateTimeOriginal: "2026:12:31 20:00:00" }, "2027-01-01T04:00Z", -480],
    [{ DateTimeOriginal: "2026:07:04 20:00:00", DateTime: "2026:09:01 08:00:00" }, "2026-07-05T03:00Z", -420],
    [{ DateTimeOriginal: "2026:07:04 20:00:00", OffsetTimeOriginal: "+05:30" }, "2026-07-04T14:30Z", 330],
    [{ DateTimeOriginal: "2026:07:04 20:00:00", OffsetTimeOriginal: "-03:30" }, "2026-07-04T23:30Z", -210],
    [{ DateTime: "2026-07-04T20:00:00", OffsetTimeOriginal: "   :  " }, "2026-07-05T03:00Z", -420],
  ])("reads %j", (exif, expectedTime, utcOffsetMinutes) => {
    expect(parseExifTime(exif)).toEqual({ timestamp: Date.parse(expectedTime), utcOffsetMinutes });
  });

  it.each(["0000:00:00 00:00:00", "2026:02:30 12:00:00", "    :  :     :  :  ", 7, undefined])(
    "rejects %j",
    (DateTimeOriginal) => {
      expect(parseExifTime({ DateTimeOriginal })).toBeNull();
    },
  );
});

describe("readVideoTime", () => {
  const timestamp = Date.UTC(2026, 11, 20, 18);
  const seconds = (timestamp - Date.UTC(1904, 0, 1)) / 1000;

  const encodeInteger = (value: number, byteCount: number) =>
    Buffer.from(value.toString(16).padStart(byteCount * 2, "0"), "hex");
  const createBox = (type: string, body: Buffer) =>
    Buffer.concat([encodeInteger(8 + body.length, 4), Buffer.from(type), body]);
  const createMovieBox = (version: number) =>
    createBox(
      "moov",
      createBox(
        "mvhd",
        Buffer.concat([
          Buffer.of(version, 0, 0, 0),
          encodeInteger(seconds, 4 + version * 4),
          Buffer.alloc(90),
        ]),
      ),
    );
  const openBytes = (bytes: Uint8Array) => ({
    byteCount: bytes.length,
    readBytes: async (offset: number, length: number) => bytes.subarray(offset, offset + length),
  });
  const largeDataBox = Buffer.concat([
    encodeInteger(1, 4),
    Buffer.from("mdat"),
    encodeInteger(116, 8),
    Buffer.alloc(100),
  ]);

  it.each([
    ["before the media data", [createMovieBox(0), createBox("mdat", Buffer.alloc(100))]],
    ["after media data with a 64-bit size", [largeDataBox, createMovieBox(0)]],
    ["with 64-bit times", [createMovieBox(1)]],
  ])("reads a movie header %s", async (_description, boxes) => {
    const file = openBytes(Buffer.concat([createBox("ftyp", Buffer.from("qt  ")), ...boxes]));

    expect(await readVideoTime(file)).toEqual({ timestamp, utcOffsetMinutes: -480 });
  });

  it("returns null for arbitrary bytes", () =>
    fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 64 }), async (bytes) => {
        expect(await readVideoTime(openBytes(bytes))).toBeNull();
      }),
      { seed: 3 },
    ));
});
