import type { Scenario } from "../scenario";

export const runScenario: Scenario = async (app, captureScreen) => {
  async function scrollToSection(title: string): Promise<void> {
    await app.findByRole("heading", title).evaluate((heading) => heading.scrollIntoView());
  }

  await app.openPath("/settings/privacy");
  await app.findByRole("heading", "Your privacy").waitFor();
  await captureScreen("privacy");
  await scrollToSection("Only when you tap");
  await captureScreen("privacy-on-demand");
  await scrollToSection("Device backups");
  await captureScreen("privacy-backups");

  await app.openPath("/settings/licenses");
  await app.findByRole("heading", "Art and sound").waitFor();
  await captureScreen("credits");
  await scrollToSection("Open source");
  await captureScreen("libraries");
  await app.tapButton(/^@expo\/vector-icons,/);
  await captureScreen("license-text");
};
