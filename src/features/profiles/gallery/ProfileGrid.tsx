import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, ReactNode, Ref } from "react";
import { useWindowDimensions, View } from "react-native";

import { useScreenPadding } from "@/components/use-screen-padding";
import type { GalleryProfile } from "@/domain/gallery";
import type { LocalDay } from "@/domain/local-time";
import { createSearchSnippet } from "@/domain/search";

import type { SearchResult } from "./gallery-queries";
import { CARD_MARGIN, ProfileCard } from "./ProfileCard";

interface ProfileGridProps {
  profiles: GalleryProfile[];
  searchResult: SearchResult | null;
  selectedProfileId: string | undefined;
  today: LocalDay;
  width: number;
  emptyState: ReactElement;
  onPressProfile(profileId: string): void;
  onLongPressProfile(profileId: string): void;
  ref: Ref<FlashListRef<GalleryProfile>>;
}

const PREFERRED_CARD_WIDTH = 180;

export function ProfileGrid({
  profiles,
  searchResult,
  selectedProfileId,
  today,
  width,
  emptyState,
  onPressProfile,
  onLongPressProfile,
  ref,
}: ProfileGridProps): ReactNode {
  const padding = useScreenPadding();
  const { fontScale } = useWindowDimensions();
  const columnCount = Math.max(1, Math.round(width / (PREFERRED_CARD_WIDTH * Math.max(1, fontScale))));

  function getSnippet(profileId: string): string | null {
    const matchedText = searchResult?.matches.get(profileId)?.matchedText;
    return searchResult && matchedText ? createSearchSnippet(matchedText, searchResult.query) : null;
  }

  return (
    <View style={{ flex: 1, marginHorizontal: -CARD_MARGIN }}>
      <FlashList
        ref={ref}
        data={profiles}
        numColumns={columnCount}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ProfileCard
            profile={item}
            today={today}
            searchSnippet={getSnippet(item.id)}
            isSelected={item.id === selectedProfileId}
            onPress={onPressProfile}
            onLongPress={onLongPressProfile}
          />
        )}
        ListEmptyComponent={<View style={{ margin: CARD_MARGIN }}>{emptyState}</View>}
        // Sorting reorders the cards, and the list would scroll to follow the first visible one.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: padding.bottom }}
      />
    </View>
  );
}
