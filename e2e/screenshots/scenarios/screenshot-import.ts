import type { Scenario } from "../scenario";

export const runScenario: Scenario = async (app, captureScreen) => {
  async function chooseImage(choice: string, expectedText: string) {
    await app.selectPreviewOption("Photo picker", choice);
    await app.tapButton("Choose screenshot");
    await app.page.getByText(expectedText).waitFor();
  }

  await app.runPreviewAction("Skip onboarding");
  await app.tapButton("From Instagram screenshot");
  await captureScreen("start");
  await chooseImage("bad files", "couldn't be read");
  await captureScreen("unreadable-file");
  await chooseImage("portraits", "Couldn't read name");
  await captureScreen("no-name");
  await app.tapButton("Use another screenshot");
  await app.tapButton("Start over");
  await chooseImage("samples", "Does this look right?");
  await captureScreen("prefilled");
};
