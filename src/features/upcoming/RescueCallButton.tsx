import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";

export function RescueCallButton(): ReactNode {
  return (
    <Button
      variant="secondary"
      icon="call-outline"
      label="Rescue Call"
      onPress={() => router.push("/rescue-call")}
    />
  );
}
