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

/** Chromium drops a media query's change event when a render reads the query first, so `applyVariant` resends it. */
export const MEDIA_QUERY_SCRIPT = `
  const lists = [];
  const createList = window.matchMedia.bind(window);
  window.matchMedia = (query) => {
    const list = createList(query);
    if (query.includes("prefers-color-scheme")) lists.push(list);
    return list;
  };
  window.notifyMediaQueries = () => {
    for (const list of lists) list.dispatchEvent(new MediaQueryListEvent("change", { matches: list.matches }));
  };`;

export async function applyVariant(
  page: Page,
  session: CDPSession,
  { width, height, insets, colorScheme }: Variant,
) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate("notifyMediaQueries()");
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.setViewportSize({ width, height });
}
