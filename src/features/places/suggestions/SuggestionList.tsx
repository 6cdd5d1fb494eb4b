import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useKeyboardClearance } from "@/components/FormScrollView";
import type { IconName } from "@/components/Icon";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { listPastPlaces } from "@/db/past-places";
import { limitTownResults, mergeSuggestions, type PlaceSelection } from "@/domain/place-suggestions";
import { SPACING } from "@/theme/layout";

import { ADDRESS_DATA_CREDIT, TOWN_DATA_CREDIT } from "../data-credits";
import { LocatorRows } from "./LocatorRows";
import { SuggestionNote } from "./SuggestionNote";
import { SUGGESTION_ROW_HEIGHT, SuggestionRow } from "./SuggestionRow";
import { type SearchMode, useAddressSearch } from "./use-address-search";

interface SuggestionListProps {
  /** The field's text, trimmed. */
  text: string;
  /** True for a date's place, which also suggests past places. */
  isPlaceName: boolean;
  onSelect(selection: PlaceSelection): void;
  onClose(): void;
}

/** Half a row shows that the list continues behind the keyboard. */
const VISIBLE_ROW_COUNT = 4.5;

const ICONS: Partial<Record<PlaceSelection["kind"], IconName>> = {
  past: "refresh-outline",
  town: "business-outline",
};

const NO_MATCH_MESSAGES: Partial<Record<SearchMode, string>> = {
  server: "No matches. You can save it as typed.",
  guest: "No matches. Add the town, or save it as typed.",
};

export function SuggestionList({ text, isPlaceName, onSelect, onClose }: SuggestionListProps): ReactNode {
  useKeyboardClearance(VISIBLE_ROW_COUNT * SUGGESTION_ROW_HEIGHT);
  const { data: pastPlaces = [] } = useDatabaseQuery(
    ["past-places", isPlaceName && text],
    (reader) => listPastPlaces(reader, text),
    { enabled: isPlaceName, keepsPreviousData: true },
  );
  const { results, mode, isLoading, retrySearch } = useAddressSearch(text);
  const suggestions = mergeSuggestions(pastPlaces, isPlaceName ? limitTownResults(results) : results, text);
  const noMatchMessage = mode && NO_MATCH_MESSAGES[mode];
  const credit = mode === "server" ? ADDRESS_DATA_CREDIT : TOWN_DATA_CREDIT;

  return (
    <View>
      {mode === "offline" && (
        <SuggestionNote role="status" message="You're offline, so only towns are suggested." />
      )}
      {mode === "server-failed" && (
        <SuggestionNote
          role="status"
          message="Street search isn't answering, so only towns are suggested."
          action={{ label: "Try again", onPress: retrySearch }}
        />
      )}
      {suggestions.map((suggestion) => (
        <SuggestionRow
          key={JSON.stringify(suggestion)}
          icon={ICONS[suggestion.kind] ?? "location-outline"}
          title={suggestion.place.name}
          detail={suggestion.detail}
          onPress={() => onSelect(suggestion)}
        />
      ))}
      {isLoading && <SuggestionNote role="status" message="Searching…" />}
      {!isLoading && suggestions.length === 0 && noMatchMessage && (
        <SuggestionNote role="status" message={noMatchMessage} />
      )}
      <LocatorRows key={text} text={text} isPlaceName={isPlaceName} onSelect={onSelect} />
      {(text !== "" || suggestions.length > 0) && (
        <View style={styles.footer}>
          <SuggestionNote
            message={results.length > 0 ? credit : ""}
            action={{ label: "Hide", accessibilityLabel: "Hide suggestions", onPress: onClose }}
          />
        </View>
      )}
    </View>
  );
}

// The footer's touch target is taller than its text, and takes the place of the card's padding.
const styles = StyleSheet.create({ footer: { marginBottom: -SPACING.sm } });
