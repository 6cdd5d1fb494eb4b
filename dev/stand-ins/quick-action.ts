import { createEventBuffer } from "@/services/event-buffer";
import type { QuickAction } from "@/services/quick-action";

import { addPreviewAction } from "../controls/control-panel";

export function createBrowserQuickAction(): QuickAction {
  const selections = createEventBuffer<void>();
  addPreviewAction("Use the app icon's quick action", () => selections.emit());
  return {
    register: async () => undefined,
    unregister: async () => undefined,
    onSelect: selections.subscribe,
  };
}
