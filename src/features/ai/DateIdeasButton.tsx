import type { ReactNode } from "react";

import { Button } from "@/components/Button";

import { useIsAiEnabled } from "./ai-queries";

export function DateIdeasButton({ onPress }: { onPress(): void }): ReactNode {
  return (
    useIsAiEnabled() && (
      <Button variant="secondary" icon="sparkles-outline" label="Date ideas" onPress={onPress} />
    )
  );
}
