import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, type Ref, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/**
 * Sends a layout event to the cell's current handler. An event can arrive after the data has shrunk, and the handler
 * from before then throws "index out of bounds, not enough layouts" in FlashList 2.
 */
function ListCell({ onLayout, ...viewProps }: ViewProps & { ref: Ref<View> }): ReactNode {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => currentHandler.current?.(event)} />;
}

/** A FlashList whose data may shrink at any time. */
export function RecyclingList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return <FlashList CellRendererComponent={ListCell} {...props} />;
}
