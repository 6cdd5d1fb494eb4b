import { useIsFocused } from "expo-router";

import { useIsJournalCovered } from "./use-is-journal-covered";

/** False while another screen, the app lock or a Rescue Call covers the calling screen. */
export function useIsScreenVisible(): boolean {
  const isJournalCovered = useIsJournalCovered();
  return useIsFocused() && !isJournalCovered;
}
