import type { Scenario } from "../scenario";

export const runScenario: Scenario = async (app, captureScreen) => {
  await app.runPreviewAction("Skip onboarding");
  await app.tapElement("tab", "Up next");
  await captureScreen("empty");

  await app.runPreviewAction("Load demo journal");
  await captureScreen("next-date");
  await app.tapButton("It didn't happen");
  await app.findByRole("button", /^Sam at /).scrollIntoViewIfNeeded();
  await captureScreen("later-dates");

  const day = await app.page.evaluate(() => new Date().toLocaleDateString("en-CA"));
  const place = "The Rooftop Conservatory at the Old Grain Exchange";
  await app.openPath(
    `/dates/new?${new URLSearchParams({ status: "done", day, place, notes: "Bring the book." })}`,
  );
  await app.tapButton(/^Noor,/);
  await app.tapElement("radio", "Planned");
  await app.tapButton("Save date");
  await app.tapElement("tab", "Up next");
  await captureScreen("ongoing-date");
};
