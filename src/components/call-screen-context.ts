import { createContext, use } from "react";

export const IsCallScreenShownContext = createContext(false);

/** True while a Rescue Call screen covers the journal. Covered components must not play media or show system UI. */
export function useIsCallScreenShown(): boolean {
  return use(IsCallScreenShownContext);
}
