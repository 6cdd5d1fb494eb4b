import { type ReactNode, useState } from "react";

import { ListCard } from "@/components/ListCard";
import { SectionHeader } from "@/components/SectionHeader";

const COLLAPSED_ROW_COUNT = 4;

/** A titled card that shows the first of `rows` until the user expands it. Renders nothing without rows. */
export function ExpandableSection({ title, rows }: { title: string; rows: ReactNode[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) return null;

  const toggleAction = {
    label: isExpanded ? "Show fewer" : `Show all ${rows.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <>
      <SectionHeader title={title} action={rows.length > COLLAPSED_ROW_COUNT ? toggleAction : undefined} />
      <ListCard>{isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}</ListCard>
    </>
  );
}
