import type { ReactNode } from "react";

import { QueryContent } from "@/components/QueryContent";
import { ScreenContainer } from "@/components/ScreenContainer";
import { useToday } from "@/services/use-today";

import { EmptyGallery } from "./EmptyGallery";
import { useGalleryQuery } from "./gallery-queries";
import { GalleryBrowser } from "./GalleryBrowser";
import { GalleryHeader } from "./GalleryHeader";

export function GalleryScreen(): ReactNode {
  const today = useToday();
  const query = useGalleryQuery(today);
  const hasProfiles = !!query.data?.length;

  return (
    <ScreenContainer
      header={<GalleryHeader profiles={query.data ?? []} />}
      isScrollable={!hasProfiles}
      isFullWidth={hasProfiles}
    >
      <QueryContent query={query}>
        {(profiles) =>
          hasProfiles ? <GalleryBrowser profiles={profiles} today={today} /> : <EmptyGallery />
        }
      </QueryContent>
    </ScreenContainer>
  );
}
