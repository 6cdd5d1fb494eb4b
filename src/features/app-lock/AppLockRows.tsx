import type { ReactNode } from "react";

export function AppLockRows(): ReactNode {
  return null; // PENDING
}
