import type { ReactNode } from "react";

export function MediaBackupRow(): ReactNode {
  return null; // PENDING
}
