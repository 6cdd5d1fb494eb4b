import type { ReactNode } from "react";
import type { Profile } from "@/domain/profile";

export function ProfileAddressRow(_props: { profile: Profile }): ReactNode {
  return null; // PENDING
}
