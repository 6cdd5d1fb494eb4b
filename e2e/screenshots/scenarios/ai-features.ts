import { addAiKeyFromPrompt } from "../../support/ai-steps";
import type { Scenario } from "../scenario";

export const runScenario: Scenario = async (app, captureScreen) => {
  await app.runPreviewAction("Load demo journal");
  await app.tapButton(/^Maya,/);
  await app.tapButton("Astro compatibility");
  await captureScreen("no-key");
  await addAiKeyFromPrompt(app);

  await app.tapButton("Astro compatibility");
  await captureScreen("own-sign");
  await app.tapElement("radio", "Sagittarius");
  await captureScreen("astro-consent");
  await app.tapButton("Send to OpenAI");
  await captureScreen("astro-reading");
  await app.tapButton("Close");

  await app.tapElement("radio", "Dates");
  await app.tapButton("Date ideas");
  await captureScreen("ideas-consent");
  await app.tapButton("Send to OpenAI");
  await app.tapButton("Plan this date");
  await captureScreen("ideas");
  await app.tapButton("Close");

  await app.tapElement("radio", "Media");
  await app.tapButton(/^Photo,/);
  await app.tapButton("Photo badges");
  await app.findByRole("button", "Send to OpenAI").waitFor();
  await captureScreen("photo-consent");
  await app.tapButton("Send to OpenAI");
  await captureScreen("photo-labels");
  await app.selectPreviewOption("AI provider", "no labels");
  await app.tapButton("Photo badges");
  await app.findByRole("heading", "No new badges").waitFor();
  await captureScreen("no-labels");
};
