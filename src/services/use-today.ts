import { getDeviceDay, type LocalDay } from "@/domain/local-time";

import { useNow } from "./use-now";

export function useToday(): LocalDay {
  return getDeviceDay(useNow());
}
