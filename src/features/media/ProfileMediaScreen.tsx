import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { MissingRecordScreen } from "@/components/MissingRecordScreen";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import type { Option } from "@/components/SegmentedControl";
import { filterMedia, type MediaFilter, type ProfileMedia } from "@/domain/profile-media";

import { GridFilter } from "./GridFilter";
import { useProfileMediaQuery } from "./media-queries";
import { MediaGrid } from "./MediaGrid";
import { NoMediaState } from "./NoMediaState";
import { openViewer } from "./open-viewer";
import { ProfileMediaActions } from "./ProfileMediaActions";
import { SelectionHeader } from "./SelectionHeader";
import { useAddMedia } from "./use-add-media";
import { useMediaSelection } from "./use-media-selection";

const FILTER_OPTIONS: Option<MediaFilter>[] = [
  { value: "all", label: "All" },
  { value: "photo", label: "Photos" },
  { value: "video", label: "Videos" },
  { value: "screenshot", label: "Screenshots" },
];

export function ProfileMediaScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProfileMediaQuery(id);
  if (query.data) return <MediaBrowser profileId={id} profileMedia={query.data} />;
  return <MissingRecordScreen recordType="profile" query={query} />;
}

function MediaBrowser({
  profileId,
  profileMedia,
}: {
  profileId: string;
  profileMedia: ProfileMedia;
}): ReactNode {
  const [filter, setFilter] = useState<MediaFilter>("all");
  const items = filterMedia(profileMedia, filter);
  const selection = useMediaSelection(items);
  const addMedia = useAddMedia(profileId);
  const { profileName } = profileMedia;
  const hasMedia = profileMedia.items.length > 0;

  const header = selection.isSelecting ? (
    <SelectionHeader overline={profileName} selection={selection} />
  ) : (
    <ScreenHeader navigation="back" overline={profileName} title="Media">
      {items.length > 0 && <Chip label="Select" onPress={selection.startSelecting} />}
      {hasMedia && (
        <IconButton
          variant="primary"
          icon="add"
          label="Add photos or videos"
          disabled={addMedia.isImporting}
          onPress={addMedia.openMenu}
        />
      )}
    </ScreenHeader>
  );

  const emptyState = hasMedia ? (
    <EmptyState icon="images-outline" title={`No ${filter}s`} message="Any that you add will show up here.">
      <Button variant="secondary" label="Show everything" onPress={() => setFilter("all")} />
    </EmptyState>
  ) : (
    <NoMediaState addMedia={addMedia} />
  );

  return (
    <ScreenContainer
      isScrollable={false}
      isFullWidth
      header={header}
      footer={
        selection.isSelecting && (
          <ProfileMediaActions
            profileId={profileId}
            items={selection.selectedItems}
            onFinished={selection.stopSelecting}
          />
        )
      }
    >
      {hasMedia && <GridFilter label="Type" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />}
      <MediaGrid
        key={filter}
        items={items}
        selection={selection}
        coverMediaId={profileMedia.coverMediaId}
        onOpenItem={(item) => openViewer(item, { filter })}
        emptyState={emptyState}
      />
      {addMedia.sheets}
    </ScreenContainer>
  );
}
