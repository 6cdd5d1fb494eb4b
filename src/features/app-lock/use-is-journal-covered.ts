import { use } from "react";

import { useIsCallScreenShown } from "@/components/call-screen-context";

import { IsAppLockedContext } from "./app-lock-context";

/** True while the app lock or a Rescue Call covers the journal, which must then make no sound or announcement. */
export function useIsJournalCovered(): boolean {
  const isCallScreenShown = useIsCallScreenShown();
  return use(IsAppLockedContext) || isCallScreenShown;
}
