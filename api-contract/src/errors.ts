import { z } from "zod";

/** The HTTP status of each error code. Only an invalid session gives 401, because the app signs out on it. */
export const ERROR_STATUS_CODES = {
  invalid_request: 400,
  /** The challenge is unknown, expired, already used, or belongs to another ceremony. */
  invalid_challenge: 400,
  /** The passkey's response failed WebAuthn verification. */
  invalid_credential: 400,
  unauthorized: 401,
  /** The passkey was revoked by a recovery, or its account was deleted. */
  unknown_passkey: 403,
  invalid_recovery_token: 403,
  /** The session has not yet passed `POST /account/verify-secret`. */
  secret_not_verified: 403,
  not_found: 404,
  /** No imported road connects the two points. */
  no_route: 404,
  /** The server has no routing engine or no road graph. */
  routing_unavailable: 404,
  /** An account already uses this root secret: sign in, or recover it. */
  account_exists: 409,
  wrapped_year_exists: 409,
  /** The media record is a tombstone. To restore an item, push its record before uploading its files. */
  media_deleted: 410,
  length_required: 411,
  payload_too_large: 413,
  quota_exceeded: 413,
  unsupported_media_type: 415,
  /** The `Retry-After` header gives the delay in seconds. */
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

/** `code` is an open string, so that an app can read the errors of a newer server. */
export const errorResponseSchema = z
  .object({
    error: z.object({ code: z.string(), message: z.string() }),
  })
  .meta({ id: "Error" });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
