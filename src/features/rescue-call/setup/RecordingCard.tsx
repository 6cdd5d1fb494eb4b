import type { ReactNode } from "react";

import { Card } from "@/components/Card";
import { ProgressBar } from "@/components/ProgressBar";
import { formatDuration } from "@/domain/media-format";
import { useNow } from "@/services/use-now";

import { TimeReadout } from "./TimeReadout";
import { MAX_RECORDING_MS } from "./use-message-recorder";

const REFRESH_INTERVAL_MS = 250;

export function RecordingCard({ startedAt }: { startedAt: number }): ReactNode {
  const elapsedMs = useNow(REFRESH_INTERVAL_MS) - startedAt;
  return (
    <Card title="Recording">
      <TimeReadout
        value={formatDuration(elapsedMs)}
        detail="Speak as the caller, and leave pauses for your replies. You have two minutes."
      />
      <ProgressBar fraction={elapsedMs / MAX_RECORDING_MS} />
    </Card>
  );
}
