import type { Scenario } from "../scenario";

export const runScenario: Scenario = async (app, captureScreen) => {
  await app.runPreviewAction("Skip onboarding");
  await app.tapElement("tab", "Calendar");
  await captureScreen("empty");

  await app.runPreviewAction("Load demo journal");
  await captureScreen("today");
  await app.tapButton("Previous month");
  await captureScreen("previous-month");
  await app.tapButton(/^\w+ \d{4}$/);
  await captureScreen("month-picker");
  await app.tapButton(/^\d{4}$/);
  await captureScreen("year-picker");
  await app.tapElement("radio", new RegExp(`^${new Date().getFullYear()},`));
  await app.tapElement("radio", /^January,/);
  await app.tapElement("radio", /Iris's birthday/);
  await captureScreen("birthday");
};
