import type { FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";
import { useWindowDimensions, View } from "react-native";

import { RecyclingList } from "@/components/RecyclingList";
import { useScreenPadding } from "@/components/use-screen-padding";
import type { GalleryCard } from "@/domain/gallery";
import type { LocalDay } from "@/domain/local-time";
import { createSearchSnippet } from "@/domain/search";

import { CARD_MARGIN, ProfileCard } from "./ProfileCard";
import type { GalleryPage } from "./use-gallery-query";

interface ProfileGridProps {
  page: GalleryPage;
  selectedProfileId: string | undefined;
  today: LocalDay;
  width: number;
  emptyState: ReactNode;
  onPressProfile(profileId: string): void;
  onLongPressProfile(profileId: string): void;
  onEndReached(): void;
  ref: Ref<FlashListRef<GalleryCard>>;
}

const PREFERRED_CARD_WIDTH = 180;

export function ProfileGrid({
  page,
  selectedProfileId,
  today,
  width,
  emptyState,
  onPressProfile,
  onLongPressProfile,
  onEndReached,
  ref,
}: ProfileGridProps): ReactNode {
  const padding = useScreenPadding();
  const { fontScale } = useWindowDimensions();
  const columnCount = Math.max(1, Math.round(width / (PREFERRED_CARD_WIDTH * Math.max(1, fontScale))));

  return (
    <View style={{ flex: 1, marginHorizontal: -CARD_MARGIN }}>
      <RecyclingList
        ref={ref}
        data={page.cards}
        numColumns={columnCount}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { matchedText, ...card } }) => (
          <ProfileCard
            {...card}
            today={today}
            searchSnippet={matchedText && createSearchSnippet(matchedText, page.searchText)}
            isSelected={card.id === selectedProfileId}
            onPress={onPressProfile}
            onLongPress={onLongPressProfile}
          />
        )}
        ListEmptyComponent={<View style={{ margin: CARD_MARGIN }}>{emptyState}</View>}
        onEndReached={onEndReached}
        onEndReachedThreshold={3}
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
