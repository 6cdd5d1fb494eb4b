import type { PreviewApp } from "./preview-app";

/** Starts on /settings/ai. A password input has no ARIA role, so it is found by its label. */
export async function submitAiKey(app: PreviewApp, apiKey: string): Promise<void> {
  await app.page.getByLabel("API key").fill(apiKey);
  await app.tapButton("Test and save");
}

/** Starts on the prompt of an AI sheet without a key, and returns to the screen below that sheet. */
export async function addAiKeyFromPrompt(app: PreviewApp): Promise<void> {
  await app.tapButton("Go to Settings");
  await submitAiKey(app, "sk-preview");
  await app.findByRole("button", /^Model,/).waitFor();
  await app.page.getByText("Your key works, and it's saved").waitFor({ state: "hidden" });
  await app.tapButton("Back");
}
