import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Chip, ChipGroup } from "@/components/Chip";
import { OptionSheet } from "@/components/OptionSheet";
import type { Option } from "@/components/SegmentedControl";
import {
  EMPTY_FILTER,
  type GalleryFilter,
  type GallerySort,
  isFilterEmpty,
  type ScoreRange,
} from "@/domain/gallery";
import { formatZodiacSign, ZODIAC_SIGNS } from "@/domain/zodiac";
import { SPACING, useIsTwoPane } from "@/theme/layout";

import { MultipleChoiceChip } from "./MultipleChoiceChip";

interface GalleryFilterBarProps {
  filter: GalleryFilter;
  sort: GallerySort;
  onChangeFilter(filter: GalleryFilter): void;
  onChangeSort(sort: GallerySort): void;
}

const SCORE_OPTIONS: Option<ScoreRange>[] = [
  { value: { min: 90, max: 100 }, label: "90–100%" },
  { value: { min: 80, max: 89 }, label: "80–89%" },
  { value: { min: 70, max: 79 }, label: "70–79%" },
  { value: { min: 50, max: 69 }, label: "50–69%" },
  { value: { min: 0, max: 49 }, label: "Under 50%" },
];

const ZODIAC_OPTIONS = ZODIAC_SIGNS.map((sign) => ({ value: sign, label: formatZodiacSign(sign) }));

const SORT_OPTIONS: Option<GallerySort>[] = [
  { value: "recent", label: "Most recent" },
  { value: "score", label: "Highest score" },
  { value: "name", label: "Name, A to Z" },
];

export function GalleryFilterBar({
  filter,
  sort,
  onChangeFilter,
  onChangeSort,
}: GalleryFilterBarProps): ReactNode {
  const isTwoPane = useIsTwoPane();
  const [isSortOpen, setIsSortOpen] = useState(false);
  const updateFilter = (changes: Partial<GalleryFilter>): void => onChangeFilter({ ...filter, ...changes });

  const chips = (
    <ChipGroup>
      <Chip label="All" isSelected={isFilterEmpty(filter)} onPress={() => onChangeFilter(EMPTY_FILTER)} />
      <Chip
        role="checkbox"
        label="Upcoming"
        isSelected={filter.isUpcomingOnly}
        onPress={() => updateFilter({ isUpcomingOnly: !filter.isUpcomingOnly })}
      />
      <MultipleChoiceChip
        title="Score"
        options={SCORE_OPTIONS}
        values={filter.scoreRanges}
        onChange={(scoreRanges) => updateFilter({ scoreRanges })}
      />
      <MultipleChoiceChip
        title="Zodiac"
        options={ZODIAC_OPTIONS}
        values={filter.zodiacSigns}
        onChange={(zodiacSigns) => updateFilter({ zodiacSigns })}
      />
      <Chip
        role="checkbox"
        label="Archived"
        isSelected={filter.isArchivedOnly}
        onPress={() => updateFilter({ isArchivedOnly: !filter.isArchivedOnly })}
      />
      <Chip label={`Sort: ${sort}`} trailingIcon="swap-vertical" onPress={() => setIsSortOpen(true)} />
    </ChipGroup>
  );

  return (
    <>
      {isTwoPane ? (
        chips
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.scrollerContent}
        >
          {chips}
        </ScrollView>
      )}
      {isSortOpen && (
        <OptionSheet
          title="Sort by"
          options={SORT_OPTIONS}
          value={sort}
          onChange={onChangeSort}
          onClose={() => setIsSortOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.screenEdge },
  scrollerContent: { paddingHorizontal: SPACING.screenEdge },
});
