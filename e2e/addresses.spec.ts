import { exec } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

import { expect } from "@playwright/test";

import { createAccount } from "./support/account-steps";
import { test as previewTest } from "./support/fixtures";

const test = previewTest.extend<{ apiUrl: string }>({
  /** The real server, with the sample town imported by the operator's command. */
  async apiUrl({ previewUrl }, provide) {
    // The server workspace is ESM, which this CommonJS module can load only dynamically.
    const { createDeployment } = await import("../server/test/support/server-processes");
    const { environment, startProcess, close } = await createDeployment({ BROWSER_ORIGINS: previewUrl });
    try {
      const { url } = await startProcess();
      await promisify(exec)("npm run geo:import -w server -- dev/geo/sample-town.osm.pbf", {
        cwd: path.resolve(__dirname, ".."),
        env: { ...process.env, ...environment },
      });
      await provide(url);
    } finally {
      await close();
    }
  },
});

test("an account gets the drive over the bridge, and an estimate beyond the imported roads", async ({
  app,
  apiUrl,
}) => {
  const { page } = app;
  await page.evaluate((url) => localStorage.setItem("preview-api-url", url), apiUrl);
  await app.openPath("/");
  await createAccount(app);
  await app.fillField("Your address", "14 maple st");
  await app.tapButton(/^14 Maple Street,/);
  await app.tapButton("Continue");

  await test.step("choose a suggested address on the other bank", async () => {
    await app.tapButton("Add a profile");
    await app.fillField("Name", "Maya");
    await app.fillField("Address", "77 chesnut st");
    await app.tapButton(/^77 Chestnut Street,/);
    await app.tapButton("Save profile");
    // The straight line is 3 mi.
    await expect(page.getByText("4.1 mi drive")).toBeVisible();
  });

  await test.step("replace it with a street in a town without roads", async () => {
    await app.tapButton("Edit details");
    await app.fillField("Address", "5 Hepburn Court, Williamsport");
    await app.tapButton(/^5 Hepburn Court, Williamsport,.*Pennsylvania/);
    await app.tapButton("Save profile");
    await expect(page.getByText("about 51 mi")).toBeVisible();
  });
});
