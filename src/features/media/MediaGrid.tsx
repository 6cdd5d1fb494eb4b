import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { RecyclingList } from "@/components/RecyclingList";
import { useScreenPadding } from "@/components/use-screen-padding";
import type { MediaItem } from "@/domain/media";
import { SPACING } from "@/theme/layout";

import { MediaTile } from "./MediaTile";
import type { MediaSelection } from "./use-media-selection";

interface MediaGridProps<Item extends MediaItem> {
  items: Item[];
  selection: MediaSelection<Item>;
  coverMediaId?: string | null;
  /** Replaces the stored thumbnail. */
  renderThumbnail?(item: Item): ReactNode;
  onOpenItem(item: Item): void;
  emptyState: ReactElement;
}

const PREFERRED_TILE_WIDTH = 170;
const MIN_COLUMN_COUNT = 3;
const TILE_MARGIN = SPACING.xs;

/** A scrolling grid that pads itself, for a `ScreenContainer` with `isScrollable={false}`. */
export function MediaGrid<Item extends MediaItem>({
  items,
  selection,
  coverMediaId,
  renderThumbnail,
  onOpenItem,
  emptyState,
}: MediaGridProps<Item>): ReactNode {
  const padding = useScreenPadding();
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * padding.horizontal);

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ flex: 1, marginHorizontal: padding.horizontal - TILE_MARGIN }}
    >
      <RecyclingList
        data={items}
        numColumns={Math.max(MIN_COLUMN_COUNT, Math.round(width / PREFERRED_TILE_WIDTH))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <MediaTile
              item={item}
              thumbnail={renderThumbnail?.(item)}
              caption={item.id === coverMediaId ? "Cover" : undefined}
              isSelected={selection.isSelecting ? selection.isItemSelected(item) : undefined}
              onPress={() => (selection.isSelecting ? selection.toggleItem(item) : onOpenItem(item))}
              onLongPress={() => selection.toggleItem(item)}
            />
          </View>
        )}
        ListEmptyComponent={<View style={styles.cell}>{emptyState}</View>}
        // New items are inserted at the top, and the list would scroll to keep them out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: padding.bottom }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ cell: { padding: TILE_MARGIN } });
