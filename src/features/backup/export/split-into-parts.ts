import { MAX_EXPORTED_FILE_COUNT, MAX_JOURNAL_BYTES } from "../archive-limits";

/** The rest of MAX_JOURNAL_BYTES is for the file list, the saved years and the deleted criteria. */
const MAX_RECORD_JSON_BYTES = MAX_JOURNAL_BYTES - 8_000_000;

export interface SizedItem {
  /** Of the record and its files. */
  byteCount: number;
  jsonByteCount: number;
  files: unknown[];
}

/** Returns `items` in order, in at least one part. Each part is within the limits of an archive. */
export function splitIntoParts<Item extends SizedItem>(items: Item[], maxPartByteCount: number): Item[][] {
  let part: Item[] = [];
  const parts = [part];
  let byteCount = 0;
  let jsonByteCount = 0;
  let fileCount = 0;

  for (const item of items) {
    const exceedsLimit =
      byteCount + item.byteCount > maxPartByteCount ||
      jsonByteCount + item.jsonByteCount > MAX_RECORD_JSON_BYTES ||
      fileCount + item.files.length > MAX_EXPORTED_FILE_COUNT;
    if (exceedsLimit && part.length > 0) {
      part = [];
      parts.push(part);
      byteCount = jsonByteCount = fileCount = 0;
    }
    part.push(item);
    byteCount += item.byteCount;
    jsonByteCount += item.jsonByteCount;
    fileCount += item.files.length;
  }
  return parts;
}
