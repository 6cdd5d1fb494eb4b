import { type GeoSuggestion, MAX_SUGGEST_QUERY_LENGTH, MIN_SUGGEST_QUERY_LENGTH } from "@fondly/api-contract";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useSettingQuery } from "@/db/hooks/use-setting";
import { getCoordinates, HOME_ADDRESS_SETTING } from "@/domain/address";
import { searchTowns } from "@/domain/town-search";
import { useServices } from "@/services/services-context";
import { useObservable } from "@/services/use-observable";
import { useAccountQuery } from "@/sync/hooks/use-account-query";

import { loadTownList } from "./town-list";

/** Every mode but "server" searches the bundled town list, and names the reason. */
export type SearchMode = "server" | "guest" | "offline" | "server-failed";

interface SearchOutcome {
  results: GeoSuggestion[];
  /** Null when the text is too short or too long to search. */
  mode: SearchMode | null;
}

const DEBOUNCE_DELAY_MS = 250;
const NO_SEARCH: SearchOutcome = { results: [], mode: null };

export function isSearchable(text: string): boolean {
  return text.length >= MIN_SUGGEST_QUERY_LENGTH && text.length <= MAX_SUGGEST_QUERY_LENGTH;
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState("");
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), isSearchable(text) ? DEBOUNCE_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

/** Searches for the trimmed `text`. The previous results stay while it loads, and an outdated request is aborted. */
export function useAddressSearch(text: string): SearchOutcome & { isLoading: boolean; retrySearch(): void } {
  const { geo, isOnline } = useServices();
  const hasConnection = useObservable(isOnline);
  const isSignedIn = useAccountQuery().data?.isSignedIn ?? false;
  const { data: home = HOME_ADDRESS_SETTING.defaultValue } = useSettingQuery(HOME_ADDRESS_SETTING);
  const near = getCoordinates(home);
  const usesServer = isSignedIn && hasConnection;
  const debouncedText = useDebouncedText(usesServer ? text : "");
  const searchText = usesServer ? debouncedText : text;

  async function searchAddresses(signal: AbortSignal): Promise<SearchOutcome> {
    if (!isSearchable(searchText)) return NO_SEARCH;
    const searchTownList = (mode: SearchMode): SearchOutcome => ({
      results: searchTowns(loadTownList(), searchText, near),
      mode,
    });
    if (!usesServer) return searchTownList(isSignedIn ? "offline" : "guest");
    try {
      return { results: await geo.suggestAddresses(searchText, near, signal), mode: "server" };
    } catch (error) {
      if (signal.aborted) throw error;
      return searchTownList("server-failed");
    }
  }

  const {
    data = NO_SEARCH,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ["address-search", searchText, near, isSignedIn, usesServer],
    queryFn: ({ signal }) => searchAddresses(signal),
    placeholderData: keepPreviousData,
    // A cached fallback would answer the same text after the server has recovered.
    gcTime: 0,
  });
  return {
    ...(isSearchable(text) ? data : NO_SEARCH),
    isLoading: usesServer && isSearchable(text) && (isFetching || searchText !== text),
    retrySearch: () => void refetch(),
  };
}
