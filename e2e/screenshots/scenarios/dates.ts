import type { Scenario } from "../scenario";

const LONGEST_NAME = "Maximiliana Alexandrina Featherstonehaugh-Cholmondeley Smith";

export const runScenario: Scenario = async (app, captureScreen) => {
  await app.runPreviewAction("Load demo journal");
  await app.tapButton(/^Maya,/);
  await app.tapElement("radio", "Dates");
  await captureScreen("profile-section");
  await app.openPath(`${new URL(app.page.url()).pathname}/dates`);
  await app.findByRole("heading", "All dates").waitFor();
  await captureScreen("all-dates");
  await app.tapButton(/^Botanical Garden,/);
  await captureScreen("editor");
  await app.findByRole("button", "Delete date").scrollIntoViewIfNeeded();
  await captureScreen("editor-end");
  await app.tapButton("Change who this date is with");
  await app.fillField("Search or add a name", "el");
  await captureScreen("person-search");

  await app.openPath("/dates/new?status=done");
  await app.findByRole("button", /^Maya,/).waitFor();
  await captureScreen("new");
  await app.tapButton("Save date");
  await captureScreen("missing-person");
  await app.tapButton(/^Theo,/);
  await app.tapScore("Rating", 9);
  await app.fillField("Place", "Riv");
  await captureScreen("place-suggestions");

  await app.openPath("/dates/new?status=planned");
  await app.fillField("Search or add a name", LONGEST_NAME);
  await app.tapButton(/^Add Maximiliana/);
  await app.tapButton(/^Reminder,/);
  await captureScreen("reminder-options");
  await app.tapElement("radio", "1 day before");
  await captureScreen("planned");
  await app.page.getByText(/to your profiles right away/).scrollIntoViewIfNeeded();
  await captureScreen("new-person");
  await app.tapButton("Save date");
  await captureScreen("past-reminder");

  await app.openPath("/dates/unknown");
  await app.findByRole("button", "Open the calendar").waitFor();
  await captureScreen("not-found");
};
