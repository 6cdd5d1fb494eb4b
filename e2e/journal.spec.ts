import { expect } from "@playwright/test";

import { test } from "./support/fixtures";
import type { PreviewApp } from "./support/preview-app";

async function swipeToNextMonth(app: PreviewApp) {
  const cell = await app.findByRole("radio", /^\w+day, \w+ 15\b/).boundingBox();
  if (!cell) throw new Error("The calendar cell for day 15 has no bounding box");
  const y = cell.y + cell.height / 2;
  await app.page.mouse.move(320, y);
  await app.page.mouse.down();
  await app.page.mouse.move(100, y, { steps: 10 });
  await app.page.mouse.up();
  await expect(app.findByRole("button", "February 2027")).toBeVisible();
}

const requestedOrigins = new Set<string>();

// A hook runs before the `app` fixture loads the page, so the first launch is recorded too.
test.beforeEach(async ({ context }) => {
  await context.clock.setSystemTime("2027-01-08T20:00:00Z");
  requestedOrigins.clear();
  context.on("request", (request) => requestedOrigins.add(new URL(request.url()).origin));
});

test("a guest keeps a journal across a restart, without a request to another origin", async ({
  app,
  previewUrl,
}) => {
  await test.step("onboard and add a person", async () => {
    await app.tapButton("Continue as guest");
    await app.tapButton("Skip for now");
    await app.tapButton("Add a profile");
    await app.fillField("Name", "Maya");
    await app.tapButton("Save profile");
  });

  await test.step("rate the person and note a flag", async () => {
    await app.tapButton("Rate them");
    await app.tapScore("Humor", 8);
    await app.tapButton("Done");
    await app.tapButton("Add a flag");
    await app.fillField("What did you notice?", "Remembers the small things");
    await app.tapButton("Save flag");
    await app.tapButton("Back");
  });

  await test.step("log a date", async () => {
    await app.tapButton("Quick actions");
    await app.tapButton(/^Log a date/);
    await app.tapButton("Maya, No dates yet");
    await app.tapScore("Rating", 9);
    await app.fillField("Place", "Osteria Nove");
    await app.fillField("Notes", "Hates cilantro");
    await app.tapButton("Save date");
    await app.tapButton("Love it");
  });

  await test.step("plan a date with someone new, next month", async () => {
    await app.tapElement("tab", "Calendar");
    await swipeToNextMonth(app);
    await app.tapElement("radio", /^\w+day, \w+ 15\b/);
    await app.tapButton(/^Plan a date/);
    await app.fillField("Search or add a name", "Theo");
    await app.tapButton(/^Add Theo/);
    await app.fillField("Place", "Ost");
    await app.tapButton(/^Osteria Nove.*Maya/);
    await app.tapButton("Save date");
    await expect(app.findByRole("button", /^Theo at Osteria Nove/)).toBeVisible();
  });

  await test.step("find everything after a restart", async () => {
    await app.openPath("/");
    await expect(app.findByRole("button", /^Theo,/)).toBeVisible();
    await app.tapButton(/^Maya,.*80/);
    await expect(app.findByRole("button", /Remembers the small things/)).toBeVisible();
    await app.tapButton("Back");

    await app.tapElement("tab", "Calendar");
    await expect(
      app.findByRole("button", /^Maya at Osteria Nove.*Rated 9 out of 10, Hates cilantro/),
    ).toBeVisible();
    await swipeToNextMonth(app);
    await expect(app.findByRole("radio", / 15\b.*1 planned date$/)).toBeVisible();
  });

  expect([...requestedOrigins]).toEqual([new URL(previewUrl).origin]);
});
