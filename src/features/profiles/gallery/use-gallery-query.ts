import type { UseQueryResult } from "@tanstack/react-query";
import { parseISO } from "date-fns/parseISO";

import { listGalleryCards } from "@/db/gallery";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import type { GalleryCard, GalleryView } from "@/domain/gallery";
import type { LocalDay } from "@/domain/local-time";

export interface GalleryPage {
  cards: GalleryCard[];
  /** The text that `cards` were found with. The search field can be a keystroke ahead. */
  searchText: string;
}

/** A planned date stays upcoming until the end of its day. */
export function useGalleryQuery(view: GalleryView, today: LocalDay): UseQueryResult<GalleryPage> {
  return useDatabaseQuery(
    ["gallery", view, today],
    async (reader) => ({
      cards: await listGalleryCards(reader, view, parseISO(today).getTime()),
      searchText: view.searchText,
    }),
    { keepsPreviousData: true },
  );
}
