import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { QueryContent } from "@/components/QueryContent";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";

/** Shown while the editor's query is loading, has failed, or has found no date. */
export function MissingDateScreen({ query }: { query: UseQueryResult }): ReactNode {
  return (
    <ScreenContainer
      header={!query.isPending && <ScreenHeader navigation="close" overline="Your journal" title="Date" />}
    >
      <QueryContent query={query}>
        {() => (
          <EmptyState
            icon="calendar-outline"
            title="This date isn't here"
            message="It may have been deleted."
          >
            <Button
              variant="secondary"
              label="Open the calendar"
              onPress={() => router.dismissTo("/calendar")}
            />
          </EmptyState>
        )}
      </QueryContent>
    </ScreenContainer>
  );
}
