/** A sync added, purged, rekeyed or moved a media item after an export or a restore had planned its files. */
export class ConcurrentChangeError extends Error {
  override name = "ConcurrentChangeError";
}
