// Usage: npm run screenshots -- [--axe] [--variants phone-light,tablet-dark] [scenario ...]
// Writes screenshots/<scenario>/<screen>.<variant>.png, and contact sheets into screenshots/sheets/.
import { mkdirSync, readdirSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import { type Browser, chromium, type Page } from "@playwright/test";

import { getLaunchOptions, PHONE_CONTEXT } from "../support/browser";
import { PreviewApp } from "../support/preview-app";
import { startPreviewServer } from "../support/preview-server";
import { listAccessibilityViolations } from "./accessibility";
import { writeContactSheets } from "./contact-sheet";
import type { Scenario } from "./scenario";
import { applyVariant, MEDIA_QUERY_SCRIPT, type Variant, VARIANTS } from "./variants";

const SCENARIO_DIRECTORY = path.join(__dirname, "scenarios");
const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots");
const QUIET_PERIOD_MS = 150;
const MAX_POLL_COUNT = 8;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { variants: { type: "string" }, axe: { type: "boolean" } },
});
const variants = VARIANTS.filter(({ name }) => values.variants?.split(",").includes(name) ?? true);

/** Waits until the markup stops changing. A screen that animates forever is captured after the last poll. */
async function waitUntilStable(page: Page) {
  let previousMarkup = "";
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    const markup = await page.evaluate<string>(
      "new Promise(requestAnimationFrame).then(() => document.body.innerHTML)",
    );
    if (markup === previousMarkup) return;
    previousMarkup = markup;
    await page.waitForTimeout(QUIET_PERIOD_MS);
  }
}

async function captureScenario(browser: Browser, baseURL: string, scenarioName: string) {
  const { runScenario }: { runScenario: Scenario } = await import(`./scenarios/${scenarioName}.ts`);
  const context = await browser.newContext({ ...PHONE_CONTEXT, baseURL });
  await context.addInitScript(MEDIA_QUERY_SCRIPT);
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  page.on("pageerror", (error) => {
    console.error(`${scenarioName}: uncaught error in the page:`, error);
    process.exitCode = 1;
  });

  const screenNames: string[] = [];
  const getImagePath = (screenName: string, variant: Variant) =>
    path.join(OUTPUT_DIRECTORY, scenarioName, `${screenName}.${variant.name}.png`);

  async function captureScreen(screenName: string) {
    for (const variant of variants) {
      await applyVariant(page, session, variant);
      await waitUntilStable(page);
      await page.screenshot({ path: getImagePath(screenName, variant) });
    }
    screenNames.push(screenName);
    // A scenario's steps are written for the phone layout.
    await applyVariant(page, session, VARIANTS[0]);
    await waitUntilStable(page);
    for (const violation of values.axe ? await listAccessibilityViolations(page) : []) {
      console.error(`${scenarioName}/${screenName}: ${violation}`);
      process.exitCode = 1;
    }
  }

  try {
    await applyVariant(page, session, VARIANTS[0]);
    const app = new PreviewApp(page);
    await app.openPath("/");
    await runScenario(app, captureScreen);
  } catch (error) {
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, scenarioName, "failure.png") });
    console.error(`${scenarioName} failed; see its failure.png:`, error);
    process.exitCode = 1;
  }
  await context.close();

  for (const variant of variants) {
    const imagePaths = screenNames.map((screenName) => getImagePath(screenName, variant));
    await writeContactSheets(
      imagePaths,
      variant,
      path.join(OUTPUT_DIRECTORY, "sheets", `${scenarioName}.${variant.name}`),
    );
  }
  console.log(`${scenarioName}: ${screenNames.join(", ")}`);
}

async function captureScreenshots() {
  const scenarioNames =
    positionals.length > 0
      ? positionals
      : readdirSync(SCENARIO_DIRECTORY).map((file) => path.basename(file, ".ts"));

  mkdirSync(path.join(OUTPUT_DIRECTORY, "sheets"), { recursive: true });
  const server = await startPreviewServer();
  const browser = await chromium.launch(getLaunchOptions());
  try {
    for (const scenarioName of scenarioNames) await captureScenario(browser, server.url, scenarioName);
  } finally {
    await browser.close();
    server.close();
  }
}

void captureScreenshots();
