import type { Scenario } from "../scenario";

export const runScenario: Scenario = async (app, captureScreen) => {
  await app.openPath("/rescue-call");
  await app.tapElement("radio", "15 minutes");
  await app.page.getByText("15 min").waitFor();
  await captureScreen("setup");
  await app.page.getByText("Start it from the app icon").scrollIntoViewIfNeeded();
  await captureScreen("tips");

  await app.tapElement("radio", "Silent");
  await app.tapElement("radio", "Set time");
  await captureScreen("exact-time");
  await app.tapElement("radio", "Audio message");

  await app.tapButton(/Caller name and photo$/);
  await captureScreen("caller");
  await app.tapButton("Close");
  await app.tapButton(/Ringtone$/);
  await app.tapButton("Play Chimes");
  await captureScreen("ringtone");
  await app.tapButton("Done");

  await app.tapButton(/record your own$/);
  await app.selectPreviewOption("Voice recording", "denied");
  await app.tapButton("Record your own");
  await captureScreen("microphone-denied");
  await app.selectPreviewOption("Voice recording", "granted");
  await app.tapButton("Record your own");
  await captureScreen("recording");
  await app.tapButton("Stop and save");
  await app.findByRole("radio", /^Your recording/).waitFor();
  await captureScreen("message");
  await app.tapButton("Done");

  await app.tapButton("Schedule call");
  await captureScreen("scheduled");
  await app.selectPreviewOption("Exact alarms", "denied");
  await app.openPath("/rescue-call");
  await app.findByRole("button", "Allow exact timing").waitFor();
  await captureScreen("inexact-alarms");
  await app.selectPreviewOption("Notifications", "denied");
  await app.tapButton("Cancel call");
  await captureScreen("permission-denied");

  await app.selectPreviewOption("Notifications", "granted");
  await app.selectPreviewOption("Exact alarms", "granted");
  await app.openPath("/rescue-call");
  await app.tapElement("radio", "Set time");
  await app.page.evaluate("{ const getTime = Date.now; Date.now = () => getTime() + 3_600_000; } undefined");
  await app.page.getByText("Start it from the app icon").scrollIntoViewIfNeeded();
  await app.tapButton("Schedule call");
  await app.page.getByText("already passed").waitFor();
  await captureScreen("past-time");
};
