import type { ReactNode } from "react";

export function ProfileMediaSection(_props: { profileId: string; layout: "grid" | "strip" }): ReactNode {
  return null; // PENDING
}
