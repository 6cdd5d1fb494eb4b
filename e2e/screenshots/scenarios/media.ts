import type { Scenario } from "../scenario";

export const runScenario: Scenario = async (app, captureScreen) => {
  async function addFromLibrary(choice: string) {
    await app.selectPreviewOption("Photo picker", choice);
    await app.tapButton("Add photos or videos");
    await app.tapButton(/^Choose from library/);
  }

  await app.runPreviewAction("Load demo journal");
  await app.tapButton(/^Maya,/);
  await captureScreen("photo-header");
  await app.tapElement("radio", "Media");
  await addFromLibrary("samples");
  await app.page.getByText("Added 3 items").waitFor();
  await app.findByRole("button", /^Vault/).scrollIntoViewIfNeeded();
  await captureScreen("section");

  await app.tapButton("See all media");
  await captureScreen("grid");
  await app.tapButton("Select");
  await app.tapElement("checkbox", /^Photo,/);
  await app.tapElement("checkbox", /^Video,/);
  await captureScreen("selection");
  await app.tapButton("Delete");
  await captureScreen("delete-confirmation");
  await app.tapButton("Cancel");
  await app.tapButton("Cancel selection");

  await app.tapButton(/^Photo,/);
  await captureScreen("viewer-photo");
  await app.tapButton("Next");
  await captureScreen("viewer-video");
  await app.tapButton("Delete");
  await app.page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
  await app.page.getByText("· 2 of 6").waitFor();
  await captureScreen("viewer-screenshot");
  await app.tapButton("Close");
  await app.tapElement("radio", "Videos");
  await captureScreen("no-matches");
  await app.tapButton("Show everything");

  await addFromLibrary("bad files");
  await app.findByRole("button", "OK").waitFor();
  await captureScreen("import-failures");
  await app.tapButton("OK");
  await app.tapButton("Add photos or videos");
  await captureScreen("add-menu");
  await app.tapButton("Close");
  await app.selectPreviewOption("Photo encoding", "slow");
  await addFromLibrary("portraits");
  await app.findByRole("heading", /^Adding [3-9]/).waitFor();
  await captureScreen("import-progress");

  await app.openPath("/calendar");
  await app.findByRole("button", /^Screenshot,/).scrollIntoViewIfNeeded();
  await captureScreen("memories");
};
