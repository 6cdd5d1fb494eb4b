// The preview's own controls: plain DOM beside the app, behind a tab at the window's right edge.
import { createObservable, type Observable } from "@/services/observable";

const PANEL_CSS = `
  #preview-controls { position: fixed; top: 30%; right: 0; z-index: 1000; display: flex; flex-direction: column;
    max-height: 66vh; overflow: auto; border-radius: 10px 0 0 10px; background: #26222e; color: white; font: 13px system-ui; }
  #preview-controls summary { position: sticky; top: 0; padding: 10px; background: #26222e; list-style: none; cursor: pointer; font-weight: 600; }
  #preview-controls:not([open]) summary { padding: 10px 1px; writing-mode: vertical-rl; font-size: 11px; }
  #preview-controls :is(button, label) { display: flex; justify-content: space-between; gap: 12px; box-sizing: border-box;
    width: 280px; margin: 0 10px 8px; }`;

const panel = document.createElement("details");
panel.id = "preview-controls";
panel.append(
  Object.assign(document.createElement("summary"), { textContent: "Preview controls" }),
  Object.assign(document.createElement("style"), { textContent: PANEL_CSS }),
);

/** Shows the panel, with the buttons of `firstLabels` at its top. */
export function mountControlPanel(firstLabels: string[]): void {
  const buttons = [...panel.querySelectorAll("button")];
  panel.firstChild?.after(...buttons.filter(({ textContent }) => firstLabels.includes(textContent)));
  document.body.append(panel);
}

/** Adds a button, which is disabled while `action` runs. */
export function addPreviewAction(label: string, action: () => unknown): void {
  const button = Object.assign(document.createElement("button"), { textContent: label });
  button.addEventListener("click", async () => {
    button.disabled = true;
    try {
      await action();
    } finally {
      button.disabled = false;
    }
  });
  panel.append(button);
}

/** Adds a drop-down whose choice survives a reload. The first choice is the default. */
export function addPreviewOption<const Choice extends string>(
  label: string,
  choices: readonly [Choice, ...Choice[]],
): Observable<Choice> {
  const storageKey = `preview-option:${label}`;
  const findChoice = (text: string | null): Choice => choices.find((choice) => choice === text) ?? choices[0];
  const option = createObservable(findChoice(localStorage.getItem(storageKey)));

  const select = Object.assign(document.createElement("select"), { name: label });
  select.append(...choices.map((choice) => new Option(choice)));
  select.value = option.getValue();
  select.addEventListener("change", () => {
    localStorage.setItem(storageKey, select.value);
    option.setValue(findChoice(select.value));
  });

  const row = document.createElement("label");
  row.append(label, select);
  panel.append(row);
  return option;
}
