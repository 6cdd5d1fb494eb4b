import { MEDIA_CONTENT_TYPE } from "@fondly/api-contract";
import axios, { type AxiosAdapter } from "axios";

import { ApiError, NetworkError } from "./api-errors";
import type { FileTransfer, FileTransferRequest, HttpResponse } from "./file-transfer";
import type { SecureStore } from "./secure-store";

export const SESSION_TOKEN_NAME = "session-token";

const DEFAULT_TIMEOUT_MS = 20_000;

export interface ApiRequest {
  method: "GET" | "HEAD" | "POST" | "PUT" | "DELETE";
  path: string;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  /** Replaces the stored session token. Null sends no token. */
  token?: string | null;
  timeoutMs?: number;
  signal?: AbortSignal;
}

type ApiFileRequest = Pick<ApiRequest, "path" | "query"> & Omit<FileTransferRequest, "url" | "headers">;

/** Every request rejects with an `ApiError` or a `NetworkError`. */
export interface ApiClient {
  /** Returns the response body, which the caller parses with the route's schema. */
  sendRequest(request: ApiRequest): Promise<unknown>;
  uploadFile(request: ApiFileRequest): Promise<unknown>;
  downloadFile(request: ApiFileRequest): Promise<unknown>;
  /** Calls `listener` with each token that the server answers with 401. Returns the unsubscribe function. */
  subscribeToRejectedTokens(listener: (token: string | null) => void): () => void;
}

interface ApiClientOptions {
  baseUrl: string;
  secureStore: SecureStore;
  fileTransfer: FileTransfer;
  /** Defaults to axios's own choice, which is XMLHttpRequest on a phone. */
  adapter?: AxiosAdapter;
}

export function createApiClient({
  baseUrl,
  secureStore,
  fileTransfer,
  adapter,
}: ApiClientOptions): ApiClient {
  const http = axios.create({ baseURL: baseUrl, adapter, allowAbsoluteUrls: false, validateStatus: null });
  const listeners = new Set<(token: string | null) => void>();

  async function sendWithToken(
    request: Pick<ApiRequest, "path" | "token">,
    send: (headers: Record<string, string>) => Promise<HttpResponse>,
  ): Promise<unknown> {
    const token =
      request.token === undefined ? await secureStore.readSecret(SESSION_TOKEN_NAME) : request.token;
    const { status, body, retryAfterHeader } = await send(
      token === null ? {} : { Authorization: `Bearer ${token}` },
    ).catch((error: unknown) => {
      // An axios error holds the request headers, so only its text is kept.
      throw new NetworkError(`No response for path ${request.path}: ${String(error)}`);
    });

    if (status >= 200 && status < 300) return body;
    if (status === 401) listeners.forEach((listener) => listener(token));
    throw new ApiError(status, body, Number(retryAfterHeader) * 1000 || 0);
  }

  return {
    sendRequest: ({ method, path, query, body, token, signal, timeoutMs = DEFAULT_TIMEOUT_MS }) =>
      sendWithToken({ path, token }, async (headers) => {
        const response = await http.request<unknown>({
          method,
          url: path,
          params: query,
          data: body,
          // Without `false`, axios labels an empty POST as a form, which the server refuses.
          headers: { ...headers, "Content-Type": body !== undefined && "application/json" },
          timeout: timeoutMs,
          signal,
        });
        return {
          status: response.status,
          body: response.data,
          retryAfterHeader: response.headers["retry-after"],
        };
      }),
    uploadFile: ({ path, query, ...transfer }) =>
      sendWithToken({ path }, (headers) =>
        fileTransfer.uploadFile({
          ...transfer,
          url: http.getUri({ url: path, params: query }),
          headers: { ...headers, "Content-Type": MEDIA_CONTENT_TYPE },
        }),
      ),
    downloadFile: ({ path, query, ...transfer }) =>
      sendWithToken({ path }, (headers) =>
        fileTransfer.downloadFile({ ...transfer, url: http.getUri({ url: path, params: query }), headers }),
      ),
    subscribeToRejectedTokens(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
