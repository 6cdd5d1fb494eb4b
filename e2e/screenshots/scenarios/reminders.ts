import type { Scenario } from "../scenario";

export const runScenario: Scenario = async (app, captureScreen) => {
  await app.openPath("/reminders");
  await app.findByRole("heading", "No reminders yet").waitFor();
  await captureScreen("empty");

  await app.runPreviewAction("Load demo journal");
  await app.openPath("/reminders");
  await app.findByRole("heading", "Upcoming").waitFor();
  await captureScreen("list");
  await app.tapElement("checkbox", "Send the playlist");
  await captureScreen("marked-done");
  await app.tapButton("Undo");

  await app.tapButton(/^Pick up flowers,/);
  await captureScreen("editor");
  await app.tapButton(/^For a date,/);
  await captureScreen("date-choice");

  await app.openPath("/reminders/new");
  await app.tapButton("Save reminder");
  await captureScreen("new-with-error");

  await app.openPath("/up-next");
  await app.findByRole("checkbox", "Get a haircut").scrollIntoViewIfNeeded();
  await captureScreen("up-next-section");
  await app.tapElement("tab", "Profiles");
  await app.tapButton(/^Maya,/);
  await app.tapElement("radio", "Reminders");
  await app.findByRole("checkbox", "Book Osteria Nove").scrollIntoViewIfNeeded();
  await captureScreen("profile-section");

  await app.selectPreviewOption("Notifications", "denied");
  await app.openPath("/reminders");
  await app.tapButton("New reminder");
  await app.fillField("Title", "Ask how the interview went");
  await app.tapButton("Save reminder");
  await app.findByRole("button", "Settings").first().waitFor();
  await captureScreen("permission-denied");

  await app.openPath("/reminders/unknown");
  await app.findByRole("button", "See all reminders").waitFor();
  await captureScreen("missing");
};
