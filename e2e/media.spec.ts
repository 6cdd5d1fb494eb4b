import { expect, type Page } from "@playwright/test";

import { test } from "./support/fixtures";
import type { PreviewApp } from "./support/preview-app";

type Point = [x: number, y: number];

const SCREEN_WIDTH = 390;
const STEP_COUNT = 12;
const STEP_SECONDS = 0.016;

test.use({ hasTouch: true });

/** Lets a screen finish mounting before a gesture starts. */
function waitUntilIdle(page: Page) {
  return page.evaluate("new Promise((resolve) => requestIdleCallback(() => resolve(), { timeout: 5000 }))");
}

/** Moves one finger along each of `paths` at the same time. */
async function dragFingers({ page }: PreviewApp, ...paths: [Point, Point][]) {
  await waitUntilIdle(page);
  const session = await page.context().newCDPSession(page);
  // Even timestamps keep the measured velocity independent of the machine's load.
  const startSeconds = Date.now() / 1000;
  for (let step = 0; step <= STEP_COUNT; step++) {
    const touchPoints = paths.map(([[startX, startY], [endX, endY]]) => ({
      x: startX + ((endX - startX) * step) / STEP_COUNT,
      y: startY + ((endY - startY) * step) / STEP_COUNT,
    }));
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints,
      timestamp: startSeconds + step * STEP_SECONDS,
    });
  }
  await session.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
    timestamp: startSeconds + STEP_COUNT * STEP_SECONDS,
  });
}

const swipeLeft = (app: PreviewApp, y: number) =>
  dragFingers(app, [
    [340, y],
    [40, y],
  ]);
const getPhotoBox = (app: PreviewApp) => app.findByRole("img", /^Photo,/).boundingBox();

async function openViewer(app: PreviewApp) {
  await app.tapButton("Photo 1 of 4");
  await expect(app.findByRole("img", /^Photo,/)).toBeVisible();
  await waitUntilIdle(app.page);
}

test.beforeEach(async ({ app }) => {
  await app.runPreviewAction("Load demo journal");
  await app.tapButton(/^Maya,/);
});

test("photos swipe in the header and the viewer, and a swipe down closes the viewer", async ({
  app,
  page,
}) => {
  await app.findByRole("button", "Photo 1 of 4").waitFor();
  await swipeLeft(app, 200);
  await expect(app.findByRole("button", "Photo 2 of 4")).toBeInViewport({ ratio: 1 });

  await app.tapButton("Photo 2 of 4");
  await expect(page.getByText("· 2 of 4")).toBeVisible();
  await swipeLeft(app, 420);
  await expect(page.getByText("· 3 of 4")).toBeVisible();

  await dragFingers(app, [
    [195, 300],
    [195, 600],
  ]);
  await expect(page).toHaveURL(/\/profiles\/[\w-]+$/);
});

test("a slow drag past the middle turns exactly one page", async ({ app, page }) => {
  // With reduced motion, the carousel's own animation would end before the pager could replace it.
  await page.emulateMedia({ reducedMotion: "no-preference" });
  await app.openPath(page.url());
  await openViewer(app);

  await page.mouse.move(370, 420);
  await page.mouse.down();
  await page.mouse.move(30, 420, { steps: STEP_COUNT });
  // A finger that has come to rest drifts back a little.
  await page.mouse.move(40, 420, { steps: 3 * STEP_COUNT });
  await page.mouse.up();

  await expect(page.getByText("· 2 of 4")).toBeVisible();
});

test("the viewer stays on a photo that becomes the cover and moves to the front", async ({ app, page }) => {
  await openViewer(app);
  await app.tapButton("Next");
  await app.tapButton("Next");
  const getCenterPhotoLabel = () =>
    page.evaluate(() => document.elementFromPoint(195, 420)?.getAttribute("alt"));
  await expect(page.getByText("· 3 of 4")).toBeVisible();
  await expect.poll(getCenterPhotoLabel).toMatch(/^Photo,/);
  const photoLabel = await getCenterPhotoLabel();

  await app.tapButton("Set as cover");

  await expect(page.getByText("· 1 of 4")).toBeVisible();
  await expect.poll(getCenterPhotoLabel).toBe(photoLabel);
});

test("a pinch zooms, and a drag then pans instead of turning the page", async ({ app, page }) => {
  await openViewer(app);

  await dragFingers(
    app,
    [
      [165, 420],
      [45, 420],
    ],
    [
      [225, 420],
      [345, 420],
    ],
  );
  await expect.poll(async () => (await getPhotoBox(app))?.width).toBeGreaterThan(2 * SCREEN_WIDTH);
  const zoomedBox = await getPhotoBox(app);
  await swipeLeft(app, 420);

  await expect.poll(async () => (await getPhotoBox(app))?.x).toBeLessThan(zoomedBox.x - 100);
  await expect(page.getByText("· 1 of 4")).toBeVisible();
});

test("a double tap zooms in and out", async ({ app, page }) => {
  await openViewer(app);

  for (const expectedWidth of [2.5 * SCREEN_WIDTH, SCREEN_WIDTH]) {
    // A busy machine can deliver the two taps too far apart to count as a double tap.
    await expect(async () => {
      await page.mouse.dblclick(195, 420);
      await expect.poll(async () => (await getPhotoBox(app))?.width, { timeout: 5000 }).toBe(expectedWidth);
    }).toPass({ timeout: 30_000 });
  }
});

test("a single tap hides the bars", async ({ app, page }) => {
  await openViewer(app);

  await page.touchscreen.tap(195, 420);

  await expect(app.findByRole("button", "Close")).toBeHidden();
});

test("an imported video plays after a restart", async ({ app, page }) => {
  await app.tapElement("radio", "Media");
  await app.tapButton("See all media");
  await app.tapButton("Add photos or videos");
  await app.tapButton(/^Choose from library/);
  await page.getByText("Added 3 items").waitFor();

  await app.openPath(page.url());
  await app.tapButton(/^Video,/);

  await expect.poll(() => page.locator("video").evaluate((video) => video.currentTime)).toBeGreaterThan(0);
});
