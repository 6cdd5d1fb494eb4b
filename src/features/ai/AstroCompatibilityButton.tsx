import type { ReactNode } from "react";
import type { Profile } from "@/domain/profile";

export function AstroCompatibilityButton(_props: { profile: Profile }): ReactNode {
  return null; // PENDING
}
