import { useMemo } from "react";

import type { RegionalFormats } from "./device";
import { useServices } from "./services-context";

export function useRegionalFormats(): RegionalFormats {
  const { device } = useServices();
  return useMemo(() => device.getRegionalFormats(), [device]);
}
