import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

import { confirmAction } from "./ConfirmationHost";

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: "Discard your changes?",
    message: "What you entered here hasn't been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    isDestructive: true,
  });
}

/** Asks before a screen with unsaved changes is left by any means. Call the returned function after saving. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
