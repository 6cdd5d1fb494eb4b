import type { ReactNode } from "react";

export function AddMediaButton(_props: { profileId: string }): ReactNode {
  return null; // PENDING
}
