import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { LoadingIndicator } from "./LoadingIndicator";

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Renders a query's data, or its loading or error state. Data that is on screen stays when a later read fails. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  return query.data === undefined ? <QueryFallback query={query} /> : children(query.data);
}

/** The loading or error state of a query that has no data yet. */
export function QueryFallback({ query }: { query: UseQueryResult }): ReactNode {
  if (!query.isError) return <LoadingIndicator />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="This didn't load"
      message="Nothing was lost. Give it another try."
    >
      <Button variant="secondary" label="Try again" onPress={() => void query.refetch()} />
    </EmptyState>
  );
}
