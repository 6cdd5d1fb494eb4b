import type { ReactNode } from "react";

export function DateIdeasButton(_props: { profileId: string }): ReactNode {
  return null; // PENDING
}
