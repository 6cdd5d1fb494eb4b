import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

/** Rules about keyboard scrolling and the HTML document, which a phone does not have. */
const BROWSER_ONLY_RULES = [
  "scrollable-region-focusable",
  "document-title",
  "html-has-lang",
  "meta-viewport",
];

/** Returns one line for each element on the current screen that breaks a WCAG 2.2 AA rule. */
export async function listAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .include("#root")
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"])
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 140)}`),
  );
}
