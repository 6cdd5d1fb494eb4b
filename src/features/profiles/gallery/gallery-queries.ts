import type { UseQueryResult } from "@tanstack/react-query";
import { parseISO } from "date-fns/parseISO";

import { listGalleryProfiles, searchProfiles } from "@/db/gallery";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import type { GalleryProfile, SearchMatch } from "@/domain/gallery";
import type { LocalDay } from "@/domain/local-time";

export interface SearchResult {
  query: string;
  matches: ReadonlyMap<string, SearchMatch>;
}

/** A planned date stays upcoming until the end of its day. */
export function useGalleryQuery(today: LocalDay): UseQueryResult<GalleryProfile[]> {
  return useDatabaseQuery(
    ["gallery", today],
    (reader) => listGalleryProfiles(reader, parseISO(today).getTime()),
    { keepsPreviousData: true },
  );
}

/** The data is null for a blank `searchText`. */
export function useSearchQuery(searchText: string): UseQueryResult<SearchResult | null> {
  const query = searchText.trim();
  return useDatabaseQuery(
    ["profileSearch", query],
    async (reader) => (query === "" ? null : { query, matches: await searchProfiles(reader, query) }),
    { keepsPreviousData: true },
  );
}
