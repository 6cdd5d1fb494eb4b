const KIBIBYTE = 1024;
const MEBIBYTE = 1024 * KIBIBYTE;
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** Decoded size of one ciphertext. JSON needs at most 12 bytes per character of a 20,000-character note. */
export const MAX_CIPHERTEXT_BYTES = 256 * KIBIBYTE;

export const MAX_PUSH_RECORD_COUNT = 500;

/** Size of the JSON body of `POST /sync/push`. A client splits its batches by this and by record count. */
export const MAX_PUSH_BODY_BYTES = 4 * MEBIBYTE;

/** Size of every other JSON body. */
export const MAX_JSON_BODY_BYTES = 512 * KIBIBYTE;

/** Records plus saved years in one pull page. */
export const MAX_PULL_ITEM_COUNT = 5000;

/** Decoded ciphertext in one pull page, and in the winners of one push response. */
export const MAX_PAGE_CIPHERTEXT_BYTES = 2 * MEBIBYTE;

/** A 200 MiB video, plus 1 MiB for the header and the nonce and tag of each encrypted chunk. */
export const MAX_MEDIA_BYTES = 201 * MEBIBYTE;

export const MAX_LOOKUP_KEY_COUNT = 1000;

export const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

/** A session expires when it has not been used for this long. */
export const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;

/** Time from the server's receipt of a deletion until a tombstone replaces the record. */
export const DELETION_RETENTION_MS = 30 * DAY_MS;
