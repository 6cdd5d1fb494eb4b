import { ERROR_STATUS_CODES, type ErrorCode, type ErrorResponse } from "@fondly/api-contract";

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "ApiError";
    this.code = code;
    this.statusCode = ERROR_STATUS_CODES[code];
  }

  toResponse(): ErrorResponse {
    return { error: { code: this.code, message: this.message } };
  }
}
