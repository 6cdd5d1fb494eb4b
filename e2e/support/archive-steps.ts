import { readFile } from "node:fs/promises";

import type { PreviewApp } from "./preview-app";

/** Taps `buttonName`, and returns the archive that the preview downloads in place of sharing it. */
export async function downloadArchive(app: PreviewApp, buttonName: string) {
  const [download] = await Promise.all([app.page.waitForEvent("download"), app.tapButton(buttonName)]);
  return readFile(await download.path());
}

export async function pickArchive(app: PreviewApp, bytes: Uint8Array) {
  const [fileChooser] = await Promise.all([app.page.waitForEvent("filechooser"), app.tapButton(/^Choose /)]);
  await fileChooser.setFiles({
    name: "Fondly-export.zip",
    mimeType: "application/zip",
    buffer: Buffer.from(bytes),
  });
}

export function setFreeStorage({ page }: PreviewApp, byteCount: number) {
  return page.evaluate(`void (navigator.storage.estimate = async () => ({ quota: ${byteCount}, usage: 0 }))`);
}

/** Delays each read of a stored file, so that a progress screen stays up. */
export function setReadDelay({ page }: PreviewApp, delayMs: number) {
  return page.evaluate(`void (Blob.prototype.arrayBuffer = async function () {
    await new Promise((resolve) => setTimeout(resolve, ${delayMs}));
    return new Response(this).arrayBuffer();
  })`);
}

export function waitForText({ page }: PreviewApp, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).last().waitFor();
}
