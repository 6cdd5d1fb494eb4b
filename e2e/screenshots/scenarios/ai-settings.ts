import { submitAiKey } from "../../support/ai-steps";
import type { Scenario } from "../scenario";

export const runScenario: Scenario = async (app, captureScreen) => {
  await app.openPath("/settings/ai");
  await app.findByRole("button", "Test and save").waitFor();
  await captureScreen("no-key");
  await submitAiKey(app, "sk-invalid");
  await captureScreen("key-rejected");
  await submitAiKey(app, "sk-ant-preview");
  await captureScreen("other-provider");

  await app.tapElement("radio", "Anthropic");
  await app.tapButton("Test and save");
  await app.tapButton(/^Test key,/);
  await captureScreen("stored-key");
  await app.tapButton(/^Model,/);
  await captureScreen("models");
  await app.tapButton("Close");

  await app.selectPreviewOption("Network", "offline");
  await app.tapButton(/^Model,/);
  await captureScreen("models-offline");
  await app.tapButton("Close");
  await app.tapButton(/^Test key,/);
  await captureScreen("test-offline");

  await app.selectPreviewOption("Network", "online");
  await app.selectPreviewOption("AI provider", "no response");
  await app.tapElement("switch", "AI features");
  await app.tapButton(/^Anthropic key,/);
  await submitAiKey(app, "sk-ant-second");
  await captureScreen("replacing-while-off");
};
