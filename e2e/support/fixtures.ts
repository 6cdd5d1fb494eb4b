import { test as baseTest, expect } from "@playwright/test";

import { PreviewApp } from "./preview-app";
import { startPreviewServer } from "./preview-server";

export const test = baseTest.extend<{ app: PreviewApp }, { previewUrl: string }>({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      server.close();
    },
    { scope: "worker" },
  ],
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),
  /** A fresh install. An uncaught error in the page fails the test. */
  async app({ page }, provide) {
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    const app = new PreviewApp(page);
    await app.openPath("/");
    await provide(app);
    expect(pageErrors).toEqual([]);
  },
});
