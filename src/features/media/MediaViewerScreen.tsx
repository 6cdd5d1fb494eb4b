import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { navigateBack } from "@/components/navigate-back";
import { QueryFallback } from "@/components/QueryContent";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import type { Reader } from "@/db/database";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { listMemories, readProfileMedia } from "@/db/media";
import type { MediaItem } from "@/domain/media";
import { filterMedia, mediaFilterSchema } from "@/domain/profile-media";
import { PhotoLabels } from "@/features/ai/PhotoLabels";
import { useServices } from "@/services/services-context";
import { ColorSchemeContext } from "@/theme/theme-context";

import { MediaContent } from "./MediaContent";
import { MediaViewer } from "./MediaViewer";
import { MissingOriginal } from "./MissingOriginal";
import { ProfileMediaActions } from "./ProfileMediaActions";
import { StoredImage } from "./StoredImage";

type ViewerScope = { profileId: string; filter?: string; day?: string };

async function listViewerItems(
  reader: Reader,
  { profileId, filter, day }: ViewerScope,
): Promise<MediaItem[]> {
  if (day) return listMemories(reader, day, day);
  const profileMedia = await readProfileMedia(reader, profileId);
  return profileMedia ? filterMedia(profileMedia, mediaFilterSchema.catch("all").parse(filter)) : [];
}

export function MediaViewerScreen(): ReactNode {
  const { id, profileId = "", filter, day } = useLocalSearchParams<Partial<ViewerScope> & { id: string }>();
  const { fileStore } = useServices();
  const scope = { profileId, filter, day };
  const query = useDatabaseQuery(["viewer-items", scope], (reader) => listViewerItems(reader, scope));

  if (!query.data) {
    return (
      <ColorSchemeContext value="dark">
        <ScreenContainer
          header={query.isError && <ScreenHeader navigation="close" overline="Your journal" title="Media" />}
        >
          <QueryFallback query={query} />
        </ScreenContainer>
      </ColorSchemeContext>
    );
  }

  function renderPage(item: MediaItem, isActive: boolean): ReactNode {
    const thumbnail = <StoredImage path={item.thumbnailUri} contentFit="contain" />;
    if (item.localUri === null) {
      return (
        <>
          {thumbnail}
          {isActive && <MissingOriginal item={item} />}
        </>
      );
    }
    const uri = fileStore.getDocumentUri(item.localUri);
    return (
      <MediaContent item={item} uri={uri} isActive={isActive} cachePolicy="memory" placeholder={thumbnail} />
    );
  }

  return (
    <MediaViewer
      items={query.data}
      initialId={id}
      onClose={navigateBack}
      renderPage={renderPage}
      renderFooter={(item) => (
        <>
          {item.type === "photo" && <PhotoLabels key={item.id} mediaId={item.id} />}
          <ProfileMediaActions profileId={item.profileId} items={[item]} />
        </>
      )}
    />
  );
}
