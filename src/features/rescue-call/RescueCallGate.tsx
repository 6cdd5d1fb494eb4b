import type { ReactNode } from "react";

export function RescueCallGate({ children }: { children: ReactNode }): ReactNode {
  return children; // PENDING
}
