import { addListener, initial as launchAction, setItems } from "expo-quick-actions";
import { Platform } from "react-native";

import { createEventBuffer } from "@/services/event-buffer";
import type { QuickAction } from "@/services/quick-action";

const ACTION_ID = "rescue-call";
const ICON = Platform.OS === "android" ? "ic_launcher" : "symbol:moon";

export function createQuickAction(): QuickAction {
  const selections = createEventBuffer<void>();
  if (launchAction?.id === ACTION_ID) selections.emit();
  addListener(({ id }) => {
    if (id === ACTION_ID) selections.emit();
  });

  return {
    register: (title) => setItems([{ id: ACTION_ID, title, icon: ICON }]),
    unregister: () => setItems([]),
    onSelect: selections.subscribe,
  };
}
