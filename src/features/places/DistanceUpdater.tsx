import type { ReactNode } from "react";

export function DistanceUpdater(): ReactNode {
  return null; // PENDING
}
