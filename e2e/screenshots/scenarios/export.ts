import { downloadArchive, setFreeStorage, setReadDelay, waitForText } from "../../support/archive-steps";
import type { Scenario } from "../scenario";

export const runScenario: Scenario = async (app, captureScreen) => {
  async function captureState(text: string | RegExp, screenName: string) {
    await waitForText(app, text);
    await captureScreen(screenName);
  }

  await app.openPath("/settings/export");
  await captureState("Nobody's in it yet", "empty");
  await app.runPreviewAction("Load demo journal");
  await app.openPath("/settings/export");
  await captureState("With every note", "overview");
  await app.tapElement("switch", /^Include the Vault/);
  await captureState("won't be encrypted", "with-vault");

  await setFreeStorage(app, 1e6);
  await app.tapButton("Unlock and export");
  await captureState("Not enough storage", "no-storage");
  await setFreeStorage(app, 1e10);

  await setReadDelay(app, 1500);
  await app.tapButton("Unlock and export");
  await captureState(/^[1-9]\d?% done/, "progress");
  await app.selectPreviewOption("App status", "background");
  await app.selectPreviewOption("App status", "active");
  await setReadDelay(app, 0);
  await captureState("Your export is ready", "ready-after-interruption");
  await downloadArchive(app, "Save or share");
  await captureState("Your journal is exported", "shared");

  // The plan sees one missing original, and 100 MB for every other file.
  await app.openPath("/settings/export");
  await setFreeStorage(app, 2e9);
  await app.page.evaluate(`caches.open("preview-files").then(async (cache) => {
    await cache.delete((await cache.keys()).find(({ url }) => url.endsWith("original.jpg")));
    window.sizeDescriptor = Object.getOwnPropertyDescriptor(Blob.prototype, "size");
    Object.defineProperty(Blob.prototype, "size", { value: 1e8 });
  })`);
  await app.tapButton("Export my journal");
  await captureState("Export the rest", "missing-original");
  await app.tapButton("Export the rest");
  await captureState("Export part 1", "parts-offer");
  await app.page.evaluate(`void Object.defineProperty(Blob.prototype, "size", window.sizeDescriptor)`);
  await downloadArchive(app, "Export part 1");
  await captureState("Export part 2", "part-shared");
};
