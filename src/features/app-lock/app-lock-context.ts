import { createContext } from "react";

/** The journal stays mounted while the app is locked. A screen below the lock must not start a prompt of its own. */
export const IsAppLockedContext = createContext(false);
