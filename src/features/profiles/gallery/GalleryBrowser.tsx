import type { FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import { type ReactNode, useCallback, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Button } from "@/components/Button";
import { QueryContent } from "@/components/QueryContent";
import { SearchField } from "@/components/SearchField";
import { Sheet } from "@/components/Sheet";
import { useScreenPadding } from "@/components/use-screen-padding";
import {
  DEFAULT_GALLERY_VIEW,
  EMPTY_FILTER,
  GALLERY_PAGE_SIZE,
  type GalleryCard,
  type GalleryView,
  isFilterEmpty,
} from "@/domain/gallery";
import { useServices } from "@/services/services-context";
import { useToday } from "@/services/use-today";
import { SPACING, useIsTwoPane } from "@/theme/layout";

import { GalleryFilterBar } from "./GalleryFilterBar";
import { NoResults } from "./NoResults";
import { PREVIEW_PANE_WIDTH, PreviewPane } from "./PreviewPane";
import { ProfileGrid } from "./ProfileGrid";
import { ProfilePreview } from "./ProfilePreview";
import { useGalleryQuery } from "./use-gallery-query";

function openProfile(profileId: string): void {
  router.push(`/profiles/${profileId}`);
}

/** Search, filters and the grid. On a wide window a tap previews a profile beside the grid instead of opening it. */
export function GalleryBrowser(): ReactNode {
  const { playHaptic } = useServices();
  const today = useToday();
  const isTwoPane = useIsTwoPane();
  const padding = useScreenPadding();
  const contentWidth = useWindowDimensions().width - 2 * padding.horizontal;
  const gridRef = useRef<FlashListRef<GalleryCard>>(null);

  const [view, setView] = useState(DEFAULT_GALLERY_VIEW);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [quickPreviewId, setQuickPreviewId] = useState<string | null>(null);

  const query = useGalleryQuery(view, today);
  const cards = query.data?.cards ?? [];
  const paneProfileId = isTwoPane ? (cards.find(({ id }) => id === selectedId) ?? cards[0])?.id : undefined;

  function changeView(changes: Partial<GalleryView>): void {
    setView({ ...view, ...changes, maxCardCount: GALLERY_PAGE_SIZE });
    gridRef.current?.scrollToTop();
  }

  function loadNextPage(): void {
    if (cards.length === view.maxCardCount)
      setView({ ...view, maxCardCount: cards.length + GALLERY_PAGE_SIZE });
  }

  const openQuickPreview = useCallback(
    (profileId: string) => {
      playHaptic("impact");
      setQuickPreviewId(profileId);
    },
    [playHaptic],
  );

  return (
    <View style={[styles.panes, { paddingHorizontal: padding.horizontal }]}>
      <View style={styles.gridPane}>
        <SearchField
          label="Search names and notes"
          value={view.searchText}
          onChangeText={(searchText) => changeView({ searchText })}
          style={styles.search}
        />
        <GalleryFilterBar
          filter={view.filter}
          sort={view.sort}
          onChangeFilter={(filter) => changeView({ filter })}
          onChangeSort={(sort) => changeView({ sort })}
        />
        <QueryContent query={query}>
          {(page) => (
            <ProfileGrid
              ref={gridRef}
              page={page}
              selectedProfileId={paneProfileId}
              today={today}
              width={isTwoPane ? contentWidth - PREVIEW_PANE_WIDTH - SPACING.screenEdge : contentWidth}
              onPressProfile={isTwoPane ? setSelectedId : openProfile}
              onLongPressProfile={openQuickPreview}
              onEndReached={loadNextPage}
              emptyState={
                <NoResults
                  isSearching={page.searchText.trim() !== ""}
                  isFiltering={!isFilterEmpty(view.filter)}
                  onShowEveryone={() => changeView({ searchText: "", filter: EMPTY_FILTER })}
                  onShowArchived={() => changeView({ filter: { ...EMPTY_FILTER, isArchivedOnly: true } })}
                />
              }
            />
          )}
        </QueryContent>
      </View>
      {isTwoPane && (
        <View style={styles.previewPane}>
          {paneProfileId !== undefined && <PreviewPane profileId={paneProfileId} onOpen={openProfile} />}
        </View>
      )}
      {quickPreviewId !== null && (
        <Sheet
          title="Quick preview"
          onClose={() => setQuickPreviewId(null)}
          footer={<Button label="Open profile" onPress={() => openProfile(quickPreviewId)} />}
        >
          <ProfilePreview profileId={quickPreviewId} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row", gap: SPACING.screenEdge, paddingTop: SPACING.xs },
  gridPane: { flex: 1 },
  previewPane: { width: PREVIEW_PANE_WIDTH },
  search: { marginBottom: 7 },
});
