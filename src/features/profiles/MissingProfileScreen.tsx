import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { QueryContent } from "@/components/QueryContent";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";

/** Shown while a profile's query is loading, has failed, or has found no profile. */
export function MissingProfileScreen({ query }: { query: UseQueryResult }): ReactNode {
  return (
    <ScreenContainer
      header={!query.isPending && <ScreenHeader navigation="back" overline="Your journal" title="Profile" />}
    >
      <QueryContent query={query}>
        {() => (
          <EmptyState
            icon="person-outline"
            title="This profile isn't here"
            message="If it was deleted in the last 30 days, you can bring it back."
          >
            <Button
              variant="secondary"
              label="Open Recently deleted"
              onPress={() => router.push("/settings/recently-deleted")}
            />
          </EmptyState>
        )}
      </QueryContent>
    </ScreenContainer>
  );
}
