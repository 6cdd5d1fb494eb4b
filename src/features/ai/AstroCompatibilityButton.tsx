import { type ReactNode, useState } from "react";

import { Button } from "@/components/Button";
import type { Profile } from "@/domain/profile";

import { useIsAiEnabled } from "./ai-queries";
import { AstroSheet } from "./AstroSheet";

export function AstroCompatibilityButton({ profile }: { profile: Profile }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (!useIsAiEnabled()) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon="sparkles-outline"
        label="Astro compatibility"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AstroSheet profile={profile} onClose={() => setIsOpen(false)} />}
    </>
  );
}
