import type { ReactNode } from "react";

export function WrappedRow(): ReactNode {
  return null; // PENDING
}
