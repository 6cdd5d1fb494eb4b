import { createAccount } from "../../support/account-steps";
import { routeToInMemoryServer } from "../../support/in-memory-api";
import type { Scenario } from "../scenario";

const UPLOAD_URL_PATTERN = "/api/media?*";
const SUCCESSFUL_UPLOAD_COUNT = 12;

export const runScenario: Scenario = async (app, captureScreen) => {
  const { page } = app;
  const { state } = await routeToInMemoryServer(page);
  async function captureState(text: RegExp, screenName: string) {
    await page.getByText(text).filter({ visible: true }).last().waitFor();
    await captureScreen(screenName);
  }

  await app.runPreviewAction("Load demo journal");
  await app.tapButton("Settings");
  await captureState(/Needs a free account/, "guest");

  // The upload after the successful ones gets no response.
  let uploadCount = 0;
  await page.route(
    UPLOAD_URL_PATTERN,
    (route) => ++uploadCount <= SUCCESSFUL_UPLOAD_COUNT && route.fallback(),
  );
  await app.tapButton(/^Media backup/);
  await createAccount(app);
  await app.tapButton("Open my journal");
  await app.tapButton("Settings");
  await captureState(/^6 of \d+ backed up/, "uploading");

  await app.selectPreviewOption("Network", "offline");
  await captureState(/Paused$/, "offline");

  await page.route(UPLOAD_URL_PATTERN, (route) => route.fulfill({ status: 500 }));
  await app.selectPreviewOption("Network", "online");
  await captureState(/didn't upload/, "failed");

  const { mediaQuotaBytes } = state;
  state.mediaQuotaBytes = 0;
  await page.unroute(UPLOAD_URL_PATTERN);
  await app.tapButton(/^Retry backup/);
  await captureState(/storage is full/, "storage-full");

  state.mediaQuotaBytes = mediaQuotaBytes;
  await app.openPath("/settings");
  await captureState(/^(\d+) of \1 backed up/, "complete");

  await app.selectPreviewOption("Network", "cellular");
  await app.openPath("/");
  await app.tapButton(/^Maya,/);
  await app.tapElement("radio", "Media");
  await app.tapButton("Add photos or videos");
  await app.tapButton(/^Choose from library/);
  await page.getByText("Added 3 items").waitFor();
  await app.openPath("/settings");
  await page.getByText("19 of 20 backed up").waitFor();
  await captureState(/Waiting for Wi-Fi/, "waiting-for-wi-fi");
  await app.tapButton(/^Back up now/);
  await captureState(/^(\d+) of \1 backed up/, "backed-up-now");
  await app.tapElement("switch", "Media backup");
  await captureState(/^Off$/, "off");
};
