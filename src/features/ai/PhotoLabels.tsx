import type { ReactNode } from "react";

export function PhotoLabels(_props: { mediaId: string }): ReactNode {
  return null; // PENDING
}
