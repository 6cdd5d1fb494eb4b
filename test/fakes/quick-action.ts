import { createEventBuffer } from "@/services/event-buffer";
import type { QuickAction } from "@/services/quick-action";

export interface FakeQuickAction extends QuickAction {
  registeredTitle: string | null;
  /** Chooses the action in the icon's menu, whether or not the app is running. */
  selectAction(): void;
  /** Reports the first selection again, as Android does when it recreates the task that the action launched. */
  replayFirstSelection(): void;
}

export function createFakeQuickAction(): FakeQuickAction {
  const selections = createEventBuffer<string>();
  const selectedTokens: string[] = [];
  let registeredToken = "";

  const quickAction: FakeQuickAction = {
    registeredTitle: null,
    selectAction() {
      selectedTokens.push(registeredToken);
      selections.emit(registeredToken);
    },
    replayFirstSelection: () => selections.emit(selectedTokens[0]),
    async register(title, token) {
      quickAction.registeredTitle = title;
      registeredToken = token;
    },
    unregister: async () => void (quickAction.registeredTitle = null),
    onSelect: selections.subscribe,
  };
  return quickAction;
}
