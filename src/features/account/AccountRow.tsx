import type { ReactNode } from "react";

export function AccountRow(): ReactNode {
  return null; // PENDING
}
