import type { Scenario } from "../scenario";

export const runScenario: Scenario = async (app, captureScreen) => {
  await app.runPreviewAction("Load demo journal");
  await app.tapButton(/^Noor,/);
  await app.tapButton("More");
  await app.tapButton("Delete");
  await app.tapButton("Delete profile");

  await app.tapButton("Settings");
  await captureScreen("settings");
  await app.tapButton(/^Appearance/);
  await captureScreen("appearance");
  await app.tapButton("Close");
  await app.findByRole("button", "Licenses and credits").scrollIntoViewIfNeeded();
  await captureScreen("settings-end");
  await app.tapButton(/^Rating criteria/);
  await captureScreen("criteria");
  await app.tapButton(/^Humor/);
  await captureScreen("criterion-editor");

  await app.openPath("/settings/recently-deleted");
  await app.findByRole("button", "Restore").waitFor();
  await captureScreen("recently-deleted");
  await app.tapButton("Restore");
  await app.findByRole("heading", "Nothing here").waitFor();
  await captureScreen("recently-deleted-empty");

  await app.openPath("/no-such-screen");
  await app.findByRole("button", "Go to Profiles").waitFor();
  await captureScreen("not-found");
  await app.openPath("/profiles/no-such-id");
  await app.findByRole("button", "Open Recently deleted").waitFor();
  await captureScreen("missing-profile");

  await app.selectPreviewOption("Database", "fails to read");
  await app.tapButton("Open Recently deleted");
  await captureScreen("read-error");
  await app.selectPreviewOption("Database", "reads slowly");
  await app.tapButton("Try again");
  await captureScreen("loading");
  await app.selectPreviewOption("Database", "fails to open");
  await app.openPath("/");
  await app.findByRole("button", "Try again").waitFor();
  await captureScreen("database-error");
};
