import axios from "axios";

import { createApiClient } from "@/services/api-client";
import type { Services } from "@/services/services";

import { createInMemoryServer, type InMemoryServer, type ServerRequest } from "../server/in-memory-server";
import type { ServerResponse } from "../server/state";

interface FakeNetwork {
  /** Assign one server to several devices to connect them. */
  server: InMemoryServer;
  /** Replace it to delay, fail or alter a request. `deliver` passes the request to the server. */
  interceptRequest(
    request: ServerRequest,
    deliver: () => ServerResponse,
  ): ServerResponse | Promise<ServerResponse>;
}

export function createFakeNetwork(): FakeNetwork {
  return { server: createInMemoryServer(), interceptRequest: (_request, deliver) => deliver() };
}

/** The real client, with `network` in place of sockets. Every request fails while `isOnline` is false. */
export function createFakeApiClient(
  { secureStore, fileStore, isOnline }: Pick<Services, "secureStore" | "fileStore" | "isOnline">,
  network: FakeNetwork,
) {
  async function sendRequest(request: ServerRequest, signal?: AbortSignal) {
    if (signal?.aborted) throw new Error("signal is aborted");
    if (!isOnline.getValue()) throw new Error("isOnline is false");
    return network.interceptRequest(request, () => network.server.handleRequest(request));
  }

  return createApiClient({
    baseUrl: "https://api.fondly.test",
    secureStore,
    async adapter(config) {
      const { status, body } = await sendRequest({
        method: String(config.method).toUpperCase(),
        url: axios.getUri(config),
        headers: Object.fromEntries(
          Object.entries(config.headers.toJSON()).map(([name, value]) => [name, String(value)]),
        ),
        body: config.data,
      });
      return { status, statusText: "", data: body, headers: {}, config };
    },
    fileTransfer: {
      async uploadFile({ url, headers, fileUri, signal, onProgress }) {
        const response = await sendRequest(
          {
            method: "POST",
            url,
            headers,
            body: await fileStore.readFile(fileUri),
          },
          signal,
        );
        onProgress?.(1);
        return response;
      },
      async downloadFile({ url, headers, fileUri, signal, onProgress }) {
        const { status, body } = await sendRequest({ method: "GET", url, headers }, signal);
        if (body instanceof Uint8Array) await fileStore.writeFile(fileUri, body);
        onProgress?.(1);
        return { status };
      },
    },
  });
}
