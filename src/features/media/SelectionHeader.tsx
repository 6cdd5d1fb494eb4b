import type { ReactNode } from "react";

import { IconButton } from "@/components/IconButton";
import { ScreenHeader } from "@/components/ScreenHeader";

import type { MediaSelection } from "./use-media-selection";

interface SelectionHeaderProps {
  overline: string;
  selection: MediaSelection;
}

export function SelectionHeader({ overline, selection }: SelectionHeaderProps): ReactNode {
  return (
    <ScreenHeader overline={overline} title={`${selection.selectedItems.length} selected`}>
      <IconButton icon="checkmark-done" label="Select all" onPress={selection.selectAllItems} />
      <IconButton icon="close" label="Cancel selection" onPress={selection.stopSelecting} />
    </ScreenHeader>
  );
}
