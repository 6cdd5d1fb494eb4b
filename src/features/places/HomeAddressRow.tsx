import type { ReactNode } from "react";

export function HomeAddressRow(): ReactNode {
  return null; // PENDING
}
