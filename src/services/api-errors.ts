import { type ErrorCode, errorResponseSchema } from "@fondly/api-contract";

/** The server answered with a status outside 200-299. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  /** Null when `body` is not the API's error shape, as with a HEAD request or a proxy's error page. */
  readonly code: string | null;

  constructor(
    readonly status: number,
    readonly body: unknown,
    /** The Retry-After header, or 0 without one. */
    readonly retryAfterMs = 0,
  ) {
    const code = errorResponseSchema.safeParse(body).data?.error.code ?? null;
    super(`The API answered with status ${status} and code ${code}`);
    this.code = code;
  }
}

/** No response arrived: the device is offline, the server is unreachable, or the request timed out or was aborted. */
export class NetworkError extends Error {
  override readonly name = "NetworkError";
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
