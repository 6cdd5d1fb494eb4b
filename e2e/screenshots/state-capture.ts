import { expectText } from "../support/visible-text";
import type { Scenario } from "./scenario";

/** Returns a function that captures the screen once it shows `text`. */
export function createStateCapture(...[app, captureScreen]: Parameters<Scenario>) {
  return async function captureState(text: string, screenName: string) {
    await expectText(app, text);
    await captureScreen(screenName);
  };
}
