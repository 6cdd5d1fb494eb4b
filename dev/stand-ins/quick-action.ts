import { createEventBuffer } from "@/services/event-buffer";
import type { QuickAction } from "@/services/quick-action";

import { addPreviewAction } from "../controls/control-panel";

export function createBrowserQuickAction(): QuickAction {
  const selections = createEventBuffer<string>();
  let registeredToken = "";
  addPreviewAction("Use the app icon's quick action", () => selections.emit(registeredToken));
  return {
    register: async (_title, token) => void (registeredToken = token),
    unregister: async () => undefined,
    onSelect: selections.subscribe,
  };
}
