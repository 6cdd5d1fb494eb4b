import type { ReactNode } from "react";

import { Button } from "@/components/Button";

import { useIsAiEnabled } from "./ai-queries";

export function AstroCompatibilityButton({ onPress }: { onPress(): void }): ReactNode {
  return (
    useIsAiEnabled() && (
      <Button variant="secondary" icon="sparkles-outline" label="Astro compatibility" onPress={onPress} />
    )
  );
}
