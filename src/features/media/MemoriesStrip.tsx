import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { QueryFallback } from "@/components/QueryContent";
import { RecyclingList } from "@/components/RecyclingList";
import { SectionHeader } from "@/components/SectionHeader";
import type { LocalDay } from "@/domain/local-time";
import { formatMediaCount } from "@/domain/media-format";
import { SPACING } from "@/theme/layout";

import { useMemoriesQuery } from "./media-queries";
import { MediaTile } from "./MediaTile";
import { openViewer } from "./open-viewer";

const TILE_SIZE = 104;

/** The media taken on `day`. Renders nothing when there is none. */
export function MemoriesStrip({ day }: { day: LocalDay }): ReactNode {
  const query = useMemoriesQuery(day);
  const { data: memories = [] } = query;
  if (memories.length === 0) return query.isError && <QueryFallback query={query} />;

  return (
    <>
      <SectionHeader title="Memories" detail={formatMediaCount(memories)} />
      <View style={styles.list}>
        <RecyclingList
          key={day}
          horizontal
          data={memories}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <MediaTile
              item={item}
              caption={item.profileName}
              onPress={() => openViewer(item, { day })}
              style={styles.tile}
            />
          )}
          showsHorizontalScrollIndicator={false}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { height: TILE_SIZE },
  tile: { width: TILE_SIZE, marginRight: SPACING.sm },
});
