import { addAiKeyFromPrompt } from "../../support/ai-steps";
import type { Scenario } from "../scenario";

const OUTCOMES = [
  "no response",
  "invalid key",
  "rate limit",
  "no credit",
  "unknown model",
  "refusal",
  "malformed reply",
];

export const runScenario: Scenario = async (app, captureScreen) => {
  await app.openPath("/profiles/new");
  await app.fillField("Name", "Robin");
  await app.tapButton("Save profile");
  await app.tapButton("Astro compatibility");
  await addAiKeyFromPrompt(app);
  await app.tapButton("Astro compatibility");
  await captureScreen("missing-sign");
  await app.tapButton("Close");

  await app.tapElement("radio", "Dates");
  await app.tapButton("Date ideas");
  await app.selectPreviewOption("Network", "offline");
  await app.tapButton("Send to OpenAI");
  await captureScreen("offline");
  await app.selectPreviewOption("Network", "online");

  for (const outcome of OUTCOMES) {
    await app.tapButton("Close");
    await app.selectPreviewOption("AI provider", outcome);
    await app.tapButton("Date ideas");
    await captureScreen(outcome.replace(" ", "-"));
  }
};
