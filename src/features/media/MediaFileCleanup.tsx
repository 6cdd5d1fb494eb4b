import type { ReactNode } from "react";

export function MediaFileCleanup(): ReactNode {
  return null; // PENDING
}
