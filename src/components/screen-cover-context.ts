import { createContext } from "react";

/** True below a Rescue Call or the app lock. A covered screen must not start a biometric prompt. */
export const ScreenCoverContext = createContext(false);
