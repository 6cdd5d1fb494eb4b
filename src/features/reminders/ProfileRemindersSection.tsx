import type { ReactNode } from "react";

export function ProfileRemindersSection(_props: { profileId: string }): ReactNode {
  return null; // PENDING
}
