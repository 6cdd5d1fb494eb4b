import type { Page } from "@playwright/test";
import { Mutex } from "async-mutex";

import { createInMemoryServer } from "../../test/server/in-memory-server";

/** Answers the preview's API requests from an in-memory server, and returns that server. */
export async function routeToInMemoryServer(page: Page) {
  const server = createInMemoryServer();
  await page.context().route("/api/**", async (route, request) => {
    const { pathname, search } = new URL(request.url());
    const headers = request.headers();
    const requestBody =
      headers["content-type"] === "application/json" ? request.postData() : request.postDataBuffer();
    const { status, body } = server.handleRequest({
      method: request.method(),
      url: pathname.replace(/^\/api/, "") + search,
      headers,
      body: requestBody ?? undefined,
    });
    await route.fulfill(
      body instanceof Uint8Array ? { status, body: Buffer.from(body) } : { status, json: body },
    );
  });
  return server;
}

/** Delays the requests that match `urlPattern` until the returned function is called. */
export async function delayRequests(page: Page, urlPattern: string) {
  const mutex = new Mutex();
  const resumeRequests = await mutex.acquire();
  await page.route(urlPattern, (route) => mutex.runExclusive(() => route.fallback()));
  return resumeRequests;
}
