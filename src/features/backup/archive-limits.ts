// An export is split into parts that stay within these limits, and a restore refuses an archive past them.

export const MAX_JOURNAL_BYTES = 64_000_000;

/** Exceeds MAX_VIDEO_BYTES. */
export const MAX_FILE_BYTES = 250_000_000;

/** The sum of the uncompressed entries. It keeps an export below 4 GiB, which FAT32 and a ZIP without ZIP64 allow. */
export const MAX_ARCHIVE_BYTES = 4_000_000_000;

/** Below 65,535, for the same reason. */
export const MAX_EXPORTED_FILE_COUNT = 60_000;

/** Zipping an export again on macOS doubles its entries. */
export const MAX_ENTRY_COUNT = 150_000;

export const MAX_CENTRAL_DIRECTORY_BYTES = 32_000_000;

/** Of the media's size to the archive's. Photos and videos are already compressed, so their ratio is near 1. */
export const MAX_COMPRESSION_RATIO = 100;
