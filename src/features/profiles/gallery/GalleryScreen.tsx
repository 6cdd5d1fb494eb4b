import type { ReactNode } from "react";

import { QueryContent } from "@/components/QueryContent";
import { ScreenContainer } from "@/components/ScreenContainer";
import { readJournalTotals } from "@/db/gallery";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";

import { EmptyGallery } from "./EmptyGallery";
import { GalleryBrowser } from "./GalleryBrowser";
import { GalleryHeader } from "./GalleryHeader";

export function GalleryScreen(): ReactNode {
  const query = useDatabaseQuery(["journalTotals"], readJournalTotals);
  const { profileCount = 0, doneDateCount = 0 } = query.data ?? {};

  return (
    <ScreenContainer
      header={<GalleryHeader profileCount={profileCount} doneDateCount={doneDateCount} />}
      isScrollable={profileCount === 0}
      isFullWidth
    >
      <QueryContent query={query}>
        {() => (profileCount === 0 ? <EmptyGallery /> : <GalleryBrowser />)}
      </QueryContent>
    </ScreenContainer>
  );
}
