import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";

interface NoResultsProps {
  isSearching: boolean;
  isFiltering: boolean;
  onShowEveryone(): void;
  onShowArchived(): void;
}

export function NoResults({
  isSearching,
  isFiltering,
  onShowEveryone,
  onShowArchived,
}: NoResultsProps): ReactNode {
  if (!isSearching && !isFiltering) {
    return (
      <EmptyState
        icon="archive-outline"
        title="A fresh start"
        message="Everyone in your journal is archived. Add someone new, or look back."
      >
        <Button variant="secondary" label="Show archived" onPress={onShowArchived} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title="Nobody matches"
      message={isFiltering ? "Try it with fewer filters." : "No name, note or flag has those words."}
    >
      <Button variant="secondary" label="Show everyone" onPress={onShowEveryone} />
    </EmptyState>
  );
}
