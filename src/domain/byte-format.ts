/** Returns "12 KB", "1.2 MB", "340 MB" or "1.5 GB", in the decimal units that phones use for storage. Rounds up. */
export function formatByteCount(byteCount: number): string {
  if (byteCount > 999e6) return `${Math.ceil(byteCount / 1e8) / 10} GB`;
  if (byteCount > 10e6) return `${Math.ceil(byteCount / 1e6)} MB`;
  if (byteCount > 999e3) return `${Math.ceil(byteCount / 1e5) / 10} MB`;
  return `${Math.ceil(byteCount / 1e3)} KB`;
}
