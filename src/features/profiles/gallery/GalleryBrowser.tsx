import type { FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import { type ReactNode, useCallback, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Button } from "@/components/Button";
import { QueryFallback } from "@/components/QueryContent";
import { SearchField } from "@/components/SearchField";
import { Sheet } from "@/components/Sheet";
import { useScreenPadding } from "@/components/use-screen-padding";
import {
  EMPTY_FILTER,
  type GalleryProfile,
  type GallerySort,
  isFilterEmpty,
  selectGalleryProfiles,
} from "@/domain/gallery";
import type { LocalDay } from "@/domain/local-time";
import { useServices } from "@/services/services-context";
import { SPACING, useIsTwoPane } from "@/theme/layout";

import { useSearchQuery } from "./gallery-queries";
import { GalleryFilterBar } from "./GalleryFilterBar";
import { NoResults } from "./NoResults";
import { PREVIEW_PANE_WIDTH, PreviewPane } from "./PreviewPane";
import { ProfileGrid } from "./ProfileGrid";
import { ProfilePreview } from "./ProfilePreview";

function openProfile(profileId: string): void {
  router.push(`/profiles/${profileId}`);
}

/** Search, filters and the grid. On a wide window a tap previews a profile beside the grid instead of opening it. */
export function GalleryBrowser({
  profiles,
  today,
}: {
  profiles: GalleryProfile[];
  today: LocalDay;
}): ReactNode {
  const { playHaptic } = useServices();
  const isTwoPane = useIsTwoPane();
  const padding = useScreenPadding();
  const contentWidth = useWindowDimensions().width - 2 * padding.horizontal;
  const gridRef = useRef<FlashListRef<GalleryProfile>>(null);

  const [searchText, setSearchText] = useState("");
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [sort, setSort] = useState<GallerySort>("recent");
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [quickPreviewId, setQuickPreviewId] = useState<string | null>(null);

  const searchQuery = useSearchQuery(searchText);
  const searchResult = searchQuery.data ?? null;
  const visibleProfiles = useMemo(
    () => selectGalleryProfiles(profiles, { filter, sort, searchMatches: searchResult?.matches ?? null }),
    [filter, profiles, searchResult, sort],
  );
  const paneProfile = isTwoPane
    ? (visibleProfiles.find(({ id }) => id === selectedId) ?? visibleProfiles[0])
    : undefined;

  useEffect(() => gridRef.current?.scrollToTop(), [filter, searchText, sort]);

  const openQuickPreview = useCallback(
    (profileId: string) => {
      playHaptic("impact");
      setQuickPreviewId(profileId);
    },
    [playHaptic],
  );

  function showEveryone(): void {
    setSearchText("");
    setFilter(EMPTY_FILTER);
  }

  return (
    <View style={[styles.panes, { paddingHorizontal: padding.horizontal }]}>
      <View style={styles.gridPane}>
        <SearchField
          label="Search names and notes"
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
        <GalleryFilterBar filter={filter} sort={sort} onChangeFilter={setFilter} onChangeSort={setSort} />
        {searchQuery.isError ? (
          <QueryFallback query={searchQuery} />
        ) : (
          <ProfileGrid
            ref={gridRef}
            profiles={visibleProfiles}
            searchResult={searchResult}
            selectedProfileId={paneProfile?.id}
            today={today}
            width={isTwoPane ? contentWidth - PREVIEW_PANE_WIDTH - SPACING.screenEdge : contentWidth}
            onPressProfile={isTwoPane ? setSelectedId : openProfile}
            onLongPressProfile={openQuickPreview}
            emptyState={
              <NoResults
                isSearching={searchResult !== null}
                isFiltering={!isFilterEmpty(filter)}
                onShowEveryone={showEveryone}
                onShowArchived={() => setFilter({ ...EMPTY_FILTER, isArchivedOnly: true })}
              />
            }
          />
        )}
      </View>
      {isTwoPane && (
        <View style={styles.previewPane}>
          {paneProfile && <PreviewPane profileId={paneProfile.id} onOpen={openProfile} />}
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
