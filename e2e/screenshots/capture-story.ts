import type { PreviewApp } from "../support/preview-app";

/** Captures each page of the open Wrapped story as `<prefix>-<page number>`, and stays on the last one. */
export async function captureStory(
  app: PreviewApp,
  captureScreen: (name: string) => Promise<void>,
  prefix: string,
) {
  for (let pageNumber = 1; ; pageNumber++) {
    await app.findByRole("progressbar", new RegExp(`^Page ${pageNumber} of`)).waitFor();
    await captureScreen(`${prefix}-${pageNumber}`);
    if (await app.findByRole("button", "Watch again").isVisible()) return;
    await app.tapButton("Next page");
  }
}
