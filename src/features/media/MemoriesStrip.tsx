import type { ReactNode } from "react";

import type { LocalDay } from "@/domain/local-time";

export function MemoriesStrip(_props: { day: LocalDay }): ReactNode {
  return null; // PENDING
}
