import type { ReactNode } from "react";

import { ListCard } from "./ListCard";
import { ListRow, type ListRowProps } from "./ListRow";
import { Sheet } from "./Sheet";

export interface MenuItem extends Pick<ListRowProps, "title" | "subtitle" | "icon" | "isDestructive"> {
  onPress(): void;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose(): void;
}

/** A sheet of actions. It closes before the chosen action runs. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {items.map((item) => (
          <ListRow
            key={item.title}
            {...item}
            trailing={null}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
