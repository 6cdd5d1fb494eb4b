import type { ReactNode } from "react";

export function DexScreen(): ReactNode {
  return null; // PENDING
}
