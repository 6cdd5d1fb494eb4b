import { ApiError, NetworkError } from "@/services/api-errors";
import { PasskeyError } from "@/services/passkeys";

import { describeAccountError } from "./error-descriptions";

const createApiError = (status: number, code: string) =>
  new ApiError(status, { error: { code, message: "" } });

it.each([
  ["No passkey was used", new PasskeyError("cancelled")],
  ["That took too long", createApiError(400, "invalid_challenge")],
  ["That passkey no longer works", createApiError(403, "unknown_passkey")],
  ["Too many tries", createApiError(429, "rate_limited")],
  ["Fondly is having trouble", createApiError(400, "code_of_a_newer_server")],
  ["Fondly is having trouble", new ApiError(502, "<html>Bad Gateway</html>")],
  ["Offline", new NetworkError()],
  ["Something went wrong", new Error("database or disk is full")],
])("says %j for %s", (expectedTitle, error) => {
  expect(describeAccountError(error).title).toBe(expectedTitle);
});
