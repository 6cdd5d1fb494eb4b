// The API without sockets, timers or PostgreSQL, for the app's tests. It has no rate limits.
// The suite in server/test/contract runs against both this and the real server.
import { MAX_JSON_BODY_BYTES, MAX_PUSH_BODY_BYTES, SESSION_IDLE_TIMEOUT_MS } from "@fondly/api-contract";
import { v4 as createUuid } from "uuid";
import { z } from "zod";

import { ApiError } from "../../server/src/api-error";
import { accountRoutes } from "./account-routes";
import { authRoutes } from "./auth-routes";
import { geoRoutes } from "./geo-routes";
import { mediaRoutes } from "./media-routes";
import type { Routes, ServerResponse, ServerState, Session } from "./state";
import { purgeRecords, syncRoutes } from "./sync-routes";

const DEFAULT_QUOTA_BYTES = 10 * 1024 ** 3;

const ROUTES: Routes = {
  ...authRoutes,
  ...accountRoutes,
  ...syncRoutes,
  ...mediaRoutes,
  ...geoRoutes,
  "GET /health": () => ({ status: 200, body: { status: "ok" } }),
};

export interface ServerRequest {
  method: string;
  /** Absolute, or a path with its query string. */
  url: string;
  headers?: Record<string, string>;
  /** A JSON value, JSON text, or the bytes of an upload. */
  body?: unknown;
}

type InMemoryServerOptions = Partial<Pick<ServerState, "getTime" | "mediaQuotaBytes" | "recordQuotaBytes">>;

export interface InMemoryServer {
  /** Every request received, oldest first. */
  requests: ServerRequest[];
  /** For assertions, and for setting a quota or the answers of the /geo routes. */
  state: ServerState;
  handleRequest(request: ServerRequest): ServerResponse;
  /** Replaces the deletions received at least 30 days ago with tombstones. */
  runPurge(): void;
  /** Gives every account a new epoch, as the restore command does. */
  changeEpoch(): void;
  /** Drops all records, saved years and files, and keeps accounts, sessions and epochs. */
  loseRecords(): void;
  /** Makes every bearer token answer 401. */
  revokeSessions(): void;
}

function resumeSession(state: ServerState, authorization = ""): Session | undefined {
  const session = state.sessions.get(authorization.match(/^Bearer +(\S+)$/i)?.[1] ?? "");
  if (!session || state.getTime() - session.lastUsedAt >= SESSION_IDLE_TIMEOUT_MS) {
    return undefined;
  }
  session.lastUsedAt = state.getTime();
  return session;
}

/** Passes a JSON body through text, as HTTP does, so that the client and the server share no object. */
function transferBody(body: unknown, maxBytes = Infinity): unknown {
  if (body === undefined || ArrayBuffer.isView(body)) {
    return body;
  }
  const text = typeof body === "string" ? body : JSON.stringify(body);
  if (Buffer.byteLength(text) > maxBytes) {
    throw new ApiError("payload_too_large", `The body exceeds ${maxBytes} bytes`);
  }
  return JSON.parse(text);
}

function routeRequest(state: ServerState, request: ServerRequest): ServerResponse {
  const { pathname, searchParams } = new URL(request.url, "http://localhost");
  const method = request.method.toUpperCase().replace("HEAD", "GET");
  const handler =
    ROUTES[`${method} ${pathname}`] ?? ROUTES[`${method} ${pathname.replace(/[^/]+$/, ":parameter")}`];
  if (!handler) {
    throw new ApiError("not_found", `No route matches ${method} ${pathname}`);
  }
  const headers = Object.fromEntries(
    Object.entries(request.headers ?? {}).map(([name, value]) => [name.toLowerCase(), value]),
  );
  return handler({
    state,
    session: resumeSession(state, headers.authorization),
    pathParameter: pathname.split("/").at(-1),
    query: Object.fromEntries(searchParams),
    headers,
    body: transferBody(request.body, pathname === "/sync/push" ? MAX_PUSH_BODY_BYTES : MAX_JSON_BODY_BYTES),
  });
}

function createResponse(state: ServerState, request: ServerRequest): ServerResponse {
  try {
    return routeRequest(state, request);
  } catch (error) {
    const isInvalidInput = error instanceof z.ZodError || error instanceof SyntaxError;
    const apiError = isInvalidInput ? new ApiError("invalid_request", error.message) : error;
    if (!(apiError instanceof ApiError)) {
      throw error;
    }
    return { status: apiError.statusCode, body: apiError.toResponse() };
  }
}

export function createInMemoryServer({
  getTime = () => Date.now(),
  mediaQuotaBytes = DEFAULT_QUOTA_BYTES,
  recordQuotaBytes = DEFAULT_QUOTA_BYTES,
}: InMemoryServerOptions = {}): InMemoryServer {
  const requests: ServerRequest[] = [];
  const state: ServerState = {
    getTime,
    mediaQuotaBytes,
    recordQuotaBytes,
    accounts: new Map(),
    passkeys: new Map(),
    sessions: new Map(),
    challenges: new Map(),
    geoSuggestions: [],
    geoRoute: null,
  };

  return {
    requests,
    state,
    handleRequest(request) {
      requests.push(request);
      const { status, body } = createResponse(state, request);
      return { status, body: request.method.toUpperCase() === "HEAD" ? undefined : transferBody(body) };
    },
    runPurge() {
      for (const account of state.accounts.values()) {
        purgeRecords(account, state.getTime());
      }
    },
    changeEpoch() {
      for (const account of state.accounts.values()) {
        account.epoch = createUuid();
      }
    },
    loseRecords() {
      for (const account of state.accounts.values()) {
        account.lastSequence = 0;
        account.records.clear();
        account.wrappedYears.clear();
        account.mediaFiles.clear();
      }
    },
    revokeSessions() {
      state.sessions.clear();
    },
  };
}
