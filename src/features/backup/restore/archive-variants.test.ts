import {
  createArchiveDevice,
  createExportedJournal,
  dumpDevice,
  editJournalText,
  exportBytes,
  readJournalText,
  replaceEntries,
  restoreBytes,
} from "@test/factories/archive";
import { addKeyedMedia, readMediaBytes } from "@test/factories/vault";
import fc from "fast-check";
import { strToU8, unzipSync, zipSync } from "fflate";

import { MAX_ENTRY_COUNT, MAX_FILE_BYTES, MAX_JOURNAL_BYTES } from "../archive-limits";

type Transform = (bytes: Uint8Array) => Uint8Array;

const CENTRAL_SIGNATURE = "PK\x01\x02";
const CENTRAL_OFFSETS = { flags: 8, method: 10, crc: 16, byteCount: 24, headerOffset: 42 };
const END_RECORD_BYTES = 22;

function renameEntries(renamePath: (path: string) => string): Transform {
  return (bytes) =>
    zipSync(
      Object.fromEntries(Object.entries(unzipSync(bytes)).map(([path, data]) => [renamePath(path), data])),
    );
}

function addEntry(path: string): Transform {
  return (bytes) => replaceEntries(bytes, { [path]: strToU8("data") });
}

function replaceText(pattern: string | RegExp, replacement: string): Transform {
  return (bytes) => editJournalText(bytes, (text) => text.replace(pattern, replacement));
}

/** Overwrites a 32-bit field in the central header of each entry whose path contains `pathPart`. */
function setHeaderField(pathPart: string, field: keyof typeof CENTRAL_OFFSETS, value: number): Transform {
  return (bytes) => {
    const buffer = Buffer.from(bytes);
    for (let offset = 0; (offset = buffer.indexOf(CENTRAL_SIGNATURE, offset + 1)) >= 0;) {
      const path = buffer.toString("utf8", offset + 46, offset + 46 + buffer.readUInt16LE(offset + 28));
      if (path.includes(pathPart)) buffer.writeUInt32LE(value, offset + CENTRAL_OFFSETS[field]);
    }
    return buffer;
  };
}

function replaceFirstPhoto(bytes: Uint8Array, data: Uint8Array) {
  return replaceEntries(bytes, { [Object.keys(unzipSync(bytes))[0]]: data });
}

/** Moves every size and offset into ZIP64 fields, as `zip -fz` does. */
function convertToZip64(bytes: Uint8Array, declaredEntryCount?: number) {
  const buffer = Buffer.from(bytes);
  const encodeUint64 = (...values: number[]) => Buffer.from(BigUint64Array.from(values, BigInt).buffer);
  const directoryOffset = buffer.readUInt32LE(buffer.length - 6);
  const headers = [];
  for (let offset = directoryOffset; offset < buffer.length - END_RECORD_BYTES;) {
    const header = buffer.subarray(offset, offset + 46 + buffer.readUInt16LE(offset + 28));
    const values = encodeUint64(...[24, 20, 42].map((fieldOffset) => header.readUInt32LE(fieldOffset)));
    header.fill(0xff, 20, 28).fill(0xff, 42, 46).writeUInt16LE(28, 30);
    headers.push(Buffer.concat([header, Buffer.of(1, 0, 24, 0), values]));
    offset += header.length;
  }
  const directory = Buffer.concat(headers);
  const entryCount = declaredEntryCount ?? headers.length;
  return Buffer.concat([
    buffer.subarray(0, directoryOffset),
    directory,
    ...[Buffer.from("PK\x06\x06"), encodeUint64(44), Buffer.alloc(12)],
    encodeUint64(entryCount, entryCount, directory.length, directoryOffset),
    ...[
      Buffer.from("PK\x06\x07\0\0\0\0"),
      encodeUint64(directoryOffset + directory.length),
      Buffer.of(1, 0, 0, 0),
    ],
    buffer.subarray(-END_RECORD_BYTES).fill(0xff, 8, 20),
  ]);
}

it.each<[string, Transform]>([
  ["deflated entries", renameEntries((path) => path)],
  ["enclosing directories", renameEntries((path) => `Downloads/Fondly (2) – copie/${path}`)],
  ["a ./ prefix", renameEntries((path) => `./${path}`)],
  ["backslash paths", renameEntries((path) => `Fondly/${path}`.replaceAll("/", "\\"))],
  ["a __MACOSX entry", addEntry("__MACOSX/._journal.json")],
  ["an unrelated file", addEntry("media/.DS_Store")],
  ["a byte-order mark", replaceText(/^/, "\uFEFF")],
  ["CRLF line endings", replaceText(/\n/g, "\r\n")],
  ["ZIP64 headers", convertToZip64],
  ["padding after its end", (bytes) => Buffer.concat([bytes, Buffer.alloc(4096)])],
])("restores an archive with %s", async (_variant, transform) => {
  const { bytes } = await createExportedJournal();
  const target = await createArchiveDevice();

  await restoreBytes(target, transform(bytes));

  expect(unzipSync(await exportBytes(target))).toEqual(unzipSync(bytes));
});

it("restores a photo that contains ZIP signatures", async () => {
  const { device, profileId, bytes } = await createExportedJournal();
  const photo = await addKeyedMedia(device, profileId, { original: bytes });
  const target = await createArchiveDevice();

  await restoreBytes(target, await exportBytes(device));

  expect(await readMediaBytes(target, photo.id)).toEqual(bytes);
});

it.each<[string, string, Transform]>([
  ["an empty file", "truncated", () => new Uint8Array()],
  ["half an archive", "truncated", (bytes) => bytes.subarray(0, bytes.length / 2)],
  ["an archive without its last byte", "truncated", (bytes) => bytes.subarray(0, -1)],
  [
    "a cut archive that ends in a nested one",
    "truncated",
    (bytes) => zipSync({ a: bytes }, { level: 0 }).subarray(0, -30),
  ],
  ["a text file", "foreign", () => strToU8("Dear diary")],
  ["another ZIP", "foreign", () => zipSync({ "photo.jpg": strToU8("data") })],
  ["another app's journal.json", "foreign", () => zipSync({ "journal.json": strToU8('{"entries":[]}') })],
  ["a newer format version", "newer-version", replaceText('"version": 1', '"version": 2')],
  ["a parent path", "unsafe-path", addEntry("media/../../a.jpg")],
  ["a backslash parent path", "unsafe-path", addEntry("..\\a.jpg")],
  ["an absolute path", "unsafe-path", addEntry("/a.jpg")],
  ["a drive path", "unsafe-path", addEntry("C:\\a.jpg")],
  ["two journals", "multiple-journals", addEntry("older/journal.json")],
  ["a password", "password-protected", setHeaderField("", "flags", 1)],
  ["LZMA entries", "unsupported-compression", setHeaderField("media", "method", 14)],
  ["a wrong CRC in the journal", "corrupt", setHeaderField("journal", "crc", 1)],
  ["a wrong CRC in a photo", "corrupt", setHeaderField("thumbnail", "crc", 1)],
  ["an offset past the end", "corrupt", setHeaderField("thumbnail", "headerOffset", 1e9)],
  ["malformed JSON", "invalid-journal", replaceText(/}$/, "")],
  [
    "JSON in Latin-1",
    "invalid-journal",
    (bytes) =>
      replaceEntries(bytes, {
        "journal.json": Uint8Array.from(Buffer.from(readJournalText(bytes), "latin1")),
      }),
  ],
  ["an invalid field", "invalid-record", replaceText('"kind": "green"', '"kind": "beige"')],
  ["an id that is a path", "invalid-record", replaceText(/"id": "/g, '"id": "../')],
  [
    "a repeated id",
    "invalid-record",
    replaceText(/"id": ".*"/g, '"id": "00000000-0000-4000-8000-000000000000"'),
  ],
  ["an unknown table", "invalid-record", replaceText('"flags"', '"device_settings"')],
  ["a missing photo", "missing-file", renameEntries((path) => path.replace("original", "renamed"))],
  ["too many entries", "too-many-entries", (bytes) => convertToZip64(bytes, MAX_ENTRY_COUNT + 1)],
  [
    "an oversized journal",
    "journal-too-large",
    setHeaderField("journal", "byteCount", MAX_JOURNAL_BYTES + 1),
  ],
  ["an oversized photo", "file-too-large", setHeaderField("original", "byteCount", MAX_FILE_BYTES + 1)],
  [
    "a photo that inflates 1,000 times",
    "excessive-compression",
    (bytes) => replaceFirstPhoto(bytes, new Uint8Array(5e6)),
  ],
  [
    "a photo that inflates past its declared size",
    "corrupt",
    (bytes) => setHeaderField("original", "byteCount", 48)(replaceFirstPhoto(bytes, new Uint8Array(5e6))),
  ],
])("refuses %s as %s, and changes nothing", async (_input, reason, transform) => {
  const { bytes } = await createExportedJournal();
  const target = await createArchiveDevice();
  const initialState = await dumpDevice(target);

  await expect(restoreBytes(target, transform(bytes))).rejects.toMatchObject({ reason });

  expect(await dumpDevice(target)).toEqual(initialState);
});

it("refuses files that together exceed the size of an archive", async () => {
  const { device, profileId } = await createExportedJournal();
  for (let index = 0; index < 7; index++) await addKeyedMedia(device, profileId);
  const bytes = setHeaderField("media", "byteCount", MAX_FILE_BYTES)(await exportBytes(device));

  await expect(restoreBytes(device, bytes)).rejects.toMatchObject({ reason: "archive-too-large" });
});

it("either refuses an archive with one changed byte or restores it exactly", async () => {
  const { bytes } = await createExportedJournal();
  const deflatedBytes = replaceEntries(bytes, {});

  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.nat(deflatedBytes.length - 1)),
      fc.integer({ min: 1, max: 255 }),
      async (index, mask) => {
        const target = await createArchiveDevice();
        await restoreBytes(target, deflatedBytes.with(index, deflatedBytes[index] ^ mask)).then(
          async () => expect(unzipSync(await exportBytes(target))).toEqual(unzipSync(bytes)),
          (error) => expect(error.name).toBe("ArchiveError"),
        );
      },
    ),
    { seed: 8, numRuns: 100 },
  );
});
