import type { CDPSession, Page } from "@playwright/test";

export interface Variant {
  name: string;
  width: number;
  height: number;
  insets: { top: number; bottom: number };
  colorScheme: "light" | "dark";
}

const DEVICES = [
  { name: "phone", width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { name: "small", width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { name: "tablet", width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
];

export const VARIANTS: Variant[] = DEVICES.flatMap((device) =>
  (["light", "dark"] as const).map((colorScheme) => ({
    ...device,
    name: `${device.name}-${colorScheme}`,
    colorScheme,
  })),
);

export async function applyVariant(
  page: Page,
  session: CDPSession,
  { width, height, insets, colorScheme }: Variant,
) {
  await page.emulateMedia({ colorScheme });
  // Chromium drops the change event if a render reads the media query first, so the resize waits for a frame.
  await page.evaluate("new Promise(requestAnimationFrame)");
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.setViewportSize({ width, height });
}
