import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";

import { DAY_MS, toDeviceTime, type ZonedTime } from "./local-time";

const EXIF_TIME_PATTERN = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/;
const EXIF_OFFSET_PATTERN = /^([+-])(0\d|1[0-4]):([0-5]\d)$/;

/** Returns when a photo was taken. Without an offset tag, the time is read in the device's time zone. */
export function parseExifTime(exif: Record<string, unknown> | null): ZonedTime | null {
  const timeMatch = EXIF_TIME_PATTERN.exec(
    String(exif?.DateTimeOriginal ?? exif?.DateTimeDigitized ?? exif?.DateTime),
  );
  if (!timeMatch) return null;

  const [, year, month, day, timeOfDay] = timeMatch;
  const [offset = "", sign, hours, minutes] =
    EXIF_OFFSET_PATTERN.exec(String(exif?.OffsetTimeOriginal)) ?? [];
  const time = parseISO(`${year}-${month}-${day}T${timeOfDay}${offset}`);
  if (!isValid(time)) return null;
  if (offset === "") return toDeviceTime(time.getTime());

  const offsetMinutes = Number(hours) * 60 + Number(minutes);
  return { timestamp: time.getTime(), utcOffsetMinutes: sign === "-" ? 0 - offsetMinutes : offsetMinutes };
}

interface ByteSource {
  byteCount: number;
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

interface ByteRange {
  start: number;
  end: number;
}

const MP4_EPOCH = Date.UTC(1904, 0, 1);
const LARGE_BOX_HEADER_BYTES = 16;
const MAX_SIBLING_BOX_COUNT = 64;

function decodeBigEndian(bytes: Uint8Array): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

/** Returns the contents of the first box of `type` in `range`. Size 1 means a 64-bit size, and 0 the rest. */
async function findBox(file: ByteSource, type: string, range: ByteRange): Promise<ByteRange | null> {
  let offset = range.start;
  for (let boxCount = 0; boxCount < MAX_SIBLING_BOX_COUNT && offset < range.end; boxCount++) {
    const header = await file.readBytes(offset, LARGE_BOX_HEADER_BYTES);
    const isLarge = decodeBigEndian(header.subarray(0, 4)) === 1;
    const byteCount = decodeBigEndian(isLarge ? header.subarray(8) : header.subarray(0, 4));
    const end = byteCount === 0 ? range.end : Math.min(range.end, offset + byteCount);
    if (String.fromCharCode(...header.subarray(4, 8)) === type) {
      return { start: offset + (isLarge ? LARGE_BOX_HEADER_BYTES : 8), end };
    }
    offset = end;
  }
  return null;
}

/** Returns the creation time in the movie header of an MP4 or QuickTime file. The picker reports none for videos. */
export async function readVideoTime(file: ByteSource): Promise<ZonedTime | null> {
  const movie = await findBox(file, "moov", { start: 0, end: file.byteCount });
  const movieHeader = movie && (await findBox(file, "mvhd", movie));
  if (!movieHeader) return null;

  const bytes = await file.readBytes(movieHeader.start, 12);
  const [version] = bytes;
  const seconds = decodeBigEndian(bytes.subarray(4, version === 1 ? 12 : 8));
  return toDeviceTime(MP4_EPOCH + seconds * 1000);
}

/** A device without a set clock writes the start of an epoch (1904 or 1970), or a time in the future. */
export function isPlausibleCaptureTime({ timestamp }: ZonedTime, now: number): boolean {
  return timestamp >= Date.UTC(1971, 0, 1) && timestamp <= now + DAY_MS;
}
