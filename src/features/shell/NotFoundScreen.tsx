import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";

export function NotFoundScreen(): ReactNode {
  return (
    <ScreenContainer header={<ScreenHeader navigation="back" overline="Fondly" title="Not found" />}>
      <EmptyState
        icon="compass-outline"
        title="There's nothing here"
        message="That link doesn't lead anywhere in your journal."
      >
        <Button label="Go to Profiles" onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </ScreenContainer>
  );
}
