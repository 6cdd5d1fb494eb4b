import { type ReactNode, useEffect, useState } from "react";

import { AppText } from "@/components/AppText";
import { formatDuration } from "@/domain/media-format";
import { useServices } from "@/services/services-context";

/** Shows the time since it was mounted. */
export function RecordingTimer(): ReactNode {
  const { clock } = useServices();
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    const startTime = clock.now();
    const timer = setInterval(() => setElapsedMs(clock.now() - startTime), 1000);
    return () => clearInterval(timer);
  }, [clock]);

  return (
    <AppText variant="heading" role="timer" color="negative">
      {formatDuration(elapsedMs)}
    </AppText>
  );
}
