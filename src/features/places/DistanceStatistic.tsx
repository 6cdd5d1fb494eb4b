import type { ReactNode } from "react";

import { Statistic } from "@/components/Statistic";
import type { Profile } from "@/domain/profile";

export function DistanceStatistic(_props: { profile: Profile }): ReactNode {
  return <Statistic value="—" label="Set address" />; // PENDING
}
