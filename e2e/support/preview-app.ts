import { expect, type Locator, type Page } from "@playwright/test";

type Role = Parameters<Page["getByRole"]>[0];

/** Drives the preview as a user would, and its control panel. */
export class PreviewApp {
  constructor(readonly page: Page) {}

  /** Loads `path` afresh, as a restart of the app does. */
  async openPath(path: string) {
    await this.page.goto(path);
    await this.page.locator("#preview-controls").waitFor({ state: "attached" });
    await this.page.addStyleTag({ content: "#preview-controls { opacity: 0; pointer-events: none; }" });
  }

  async runPreviewAction(label: string) {
    const button = this.page.locator("#preview-controls").getByText(label, { exact: true });
    await button.dispatchEvent("click");
    await expect(button).toBeEnabled({ timeout: 120_000 });
  }

  async selectPreviewOption(label: string, choice: string) {
    await this.page
      .locator(`#preview-controls select[name="${label}"]`)
      .selectOption(choice, { force: true });
  }

  /** A string matches the whole accessible name. */
  findByRole(role: Role, name: string | RegExp): Locator {
    return this.page.locator("#root").getByRole(role, { name, exact: true });
  }

  async tapElement(role: Role, name: string | RegExp) {
    await this.findByRole(role, name).first().click();
  }

  async tapButton(name: string | RegExp) {
    await this.tapElement("button", name);
  }

  async fillField(label: string, text: string) {
    await this.findByRole("textbox", label).fill(text);
  }

  /** Taps a slider's track at the position of `score`. */
  async tapScore(label: string, score: number) {
    const slider = this.findByRole("slider", label);
    const width = await slider.evaluate((element) => element.clientWidth);
    const thumbSize = 30;
    await slider.click({ position: { x: thumbSize / 2 + ((width - thumbSize) * score) / 10, y: 22 } });
  }
}
