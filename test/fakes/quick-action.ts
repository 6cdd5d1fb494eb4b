import { createEventBuffer } from "@/services/event-buffer";
import type { QuickAction } from "@/services/quick-action";

export interface FakeQuickAction extends QuickAction {
  registeredTitle: string | null;
  /** Chooses the action in the icon's menu, whether or not the app is running. */
  select(): void;
}

export function createFakeQuickAction(): FakeQuickAction {
  const selections = createEventBuffer<void>();
  const quickAction: FakeQuickAction = {
    registeredTitle: null,
    select: () => selections.emit(),
    register: async (title) => void (quickAction.registeredTitle = title),
    unregister: async () => void (quickAction.registeredTitle = null),
    onSelect: selections.subscribe,
  };
  return quickAction;
}
