import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";
import which from "which";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function getLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error("Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.");
  return { executablePath, args: ["--disable-gpu", "--disable-quic"] };
}

export const PHONE_CONTEXT: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: "en-US",
  timezoneId: "America/New_York",
  reducedMotion: "reduce",
};
