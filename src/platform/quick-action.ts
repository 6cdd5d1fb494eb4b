import { type Action, addListener, initial as launchAction, setItems } from "expo-quick-actions";
import { Platform } from "react-native";

import { createEventBuffer } from "@/services/event-buffer";
import type { QuickAction } from "@/services/quick-action";

const ACTION_ID = "rescue-call";
const ICON = Platform.OS === "android" ? "ic_launcher" : "symbol:moon";

export function createQuickAction(): QuickAction {
  const selections = createEventBuffer<string>();

  function handleAction({ id, params }: Action): void {
    if (id === ACTION_ID && typeof params?.token === "string") selections.emit(params.token);
  }

  if (launchAction) handleAction(launchAction);
  addListener(handleAction);

  return {
    register: (title, token) => setItems([{ id: ACTION_ID, title, icon: ICON, params: { token } }]),
    unregister: () => setItems([]),
    onSelect: selections.subscribe,
  };
}
