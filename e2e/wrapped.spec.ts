import { expect } from "@playwright/test";
import sharp from "sharp";

import { test } from "./support/fixtures";
import type { PreviewApp } from "./support/preview-app";

async function openLastYear(app: PreviewApp) {
  await app.runPreviewAction("Load demo journal");
  await app.openPath("/settings/wrapped");
  await app.tapButton(/Ready to unwrap/);
  await expectPage(app, 1);
}

function expectPage(app: PreviewApp, pageNumber: number) {
  return expect(app.findByRole("progressbar", new RegExp(`^Page ${pageNumber} of`))).toBeVisible();
}

test("taps and swipes turn one page each", async ({ app, page }) => {
  await openLastYear(app);

  await page.mouse.click(320, 420);
  await expectPage(app, 2);

  await page.mouse.down();
  await page.mouse.move(120, 420, { steps: 3 });
  await page.mouse.up();
  await expectPage(app, 3);

  await page.mouse.click(40, 420);
  await expectPage(app, 2);
});

test("without Reduce Motion the story advances by itself", async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: "no-preference" });

  await openLastYear(app);

  await expectPage(app, 2);
});

test("the shared image is a 1080 × 1920 PNG", async ({ app, page }, testInfo) => {
  await openLastYear(app);
  await app.tapButton("Share");

  const [download] = await Promise.all([page.waitForEvent("download"), app.tapButton("Share image")]);

  const imagePath = testInfo.outputPath("share-image.png");
  await download.saveAs(imagePath);
  expect(await sharp(imagePath).metadata()).toMatchObject({ format: "png", width: 1080, height: 1920 });
});
