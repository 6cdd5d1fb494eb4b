import { type ReactNode, useState } from "react";

import { Button } from "@/components/Button";

import { useIsAiEnabled } from "./ai-queries";
import { DateIdeasSheet } from "./DateIdeasSheet";

export function DateIdeasButton({ profileId }: { profileId: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (!useIsAiEnabled()) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon="sparkles-outline"
        label="Date ideas"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateIdeasSheet profileId={profileId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
