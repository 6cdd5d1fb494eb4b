import { expect } from "@playwright/test";

import type { PreviewApp } from "./preview-app";

/** Ignores the screens lower in the navigation stack, which stay in the document. */
export async function expectText({ page }: PreviewApp, text: string) {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible({ timeout: 30_000 });
}
