import type { ReactNode } from "react";

export function UpNextScreen(): ReactNode {
  return null; // PENDING
}
