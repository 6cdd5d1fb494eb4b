import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { BackHandler, Platform } from "react-native";

import type { MediaItem } from "@/domain/media";
import { useServices } from "@/services/services-context";

export interface MediaSelection<Item extends MediaItem = MediaItem> {
  isSelecting: boolean;
  /** Only items that are still listed, so that an action never reaches one that a filter hides. */
  selectedItems: Item[];
  isItemSelected(item: Item): boolean;
  startSelecting(): void;
  stopSelecting(): void;
  /** Also starts selecting. */
  toggleItem(item: Item): void;
  selectAllItems(): void;
}

/** Holds a grid's selection. Android's back button ends it. */
export function useMediaSelection<Item extends MediaItem>(items: Item[]): MediaSelection<Item> {
  const { playHaptic } = useServices();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;
  const isItemSelected = ({ id }: Item): boolean => selectedIds?.has(id) ?? false;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== "android") return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    isSelecting,
    selectedItems: items.filter(isItemSelected),
    isItemSelected,
    startSelecting: () => setSelectedIds(new Set()),
    stopSelecting: () => setSelectedIds(null),
    toggleItem({ id }) {
      playHaptic("selection");
      setSelectedIds((previousIds) => {
        const ids = new Set(previousIds);
        if (!ids.delete(id)) ids.add(id);
        return ids;
      });
    },
    selectAllItems: () => setSelectedIds(new Set(items.map(({ id }) => id))),
  };
}
