import type { ReactNode } from "react";

export function ProfileDatesSection(_props: { profileId: string; maxRowCount: number }): ReactNode {
  return null; // PENDING
}
