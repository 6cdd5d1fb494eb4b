import { type ReactNode, useState } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ProgressBar } from "@/components/ProgressBar";
import { useBackButton } from "@/components/use-back-button";
import { CorruptFileError } from "@/crypto/file-encryption";
import { type KeyRing, MissingSecretError } from "@/crypto/key-ring";
import type { StoredMedia } from "@/db/media";
import type { VaultContents } from "@/db/vault";
import { MediaContent } from "@/features/media/MediaContent";
import { MediaViewer } from "@/features/media/MediaViewer";
import { MissingOriginal } from "@/features/media/MissingOriginal";
import { ViewerMessage } from "@/features/media/ViewerMessage";

import { useDecryptedFile } from "./use-decrypted-file";
import { VaultActions } from "./VaultActions";
import { VaultThumbnail } from "./VaultThumbnail";

interface VaultViewerProps extends VaultContents {
  keyRing: KeyRing;
  initialId: string;
  onClose(): void;
}

/** Covers the Vault's grid. It has no route, because leaving the Vault's route locks it. */
export function VaultViewer({ keyRing, items, profiles, initialId, onClose }: VaultViewerProps): ReactNode {
  const [attemptIndex, setAttemptIndex] = useState(0);
  useBackButton(onClose);

  function renderPage(item: StoredMedia, isActive: boolean): ReactNode {
    // A neighboring video can be 200 MB, so it is decrypted only when it is reached.
    if (item.localUri === null || (item.type === "video" && !isActive)) {
      return (
        <>
          <VaultThumbnail keyRing={keyRing} item={item} contentFit="contain" />
          {isActive && <MissingOriginal item={item} />}
        </>
      );
    }
    return (
      <DecryptedPage
        key={attemptIndex}
        keyRing={keyRing}
        item={item}
        isActive={isActive}
        onRetry={() => setAttemptIndex(attemptIndex + 1)}
      />
    );
  }

  return (
    <MediaViewer
      items={items}
      initialId={initialId}
      onClose={onClose}
      renderPage={renderPage}
      renderFooter={(item) => (
        <>
          <AppText variant="caption" align="center" numberOfLines={1}>
            {profiles.find(({ id }) => id === item.profileId)?.name}
          </AppText>
          <VaultActions items={[item]} />
        </>
      )}
    />
  );
}

interface DecryptedPageProps {
  keyRing: KeyRing;
  item: StoredMedia;
  isActive: boolean;
  onRetry(): void;
}

function describeFailure(error: unknown): string {
  if (error instanceof CorruptFileError) return "Its file has been damaged or changed.";
  if (error instanceof MissingSecretError) return "It was locked with a different recovery code.";
  return "Opening it takes some free storage. Clear a little and try again.";
}

function DecryptedPage({ keyRing, item, isActive, onRetry }: DecryptedPageProps): ReactNode {
  const file = useDecryptedFile(keyRing, item, "original");
  const thumbnail = <VaultThumbnail keyRing={keyRing} item={item} contentFit="contain" />;

  if (file.status === "ready") {
    return (
      <MediaContent
        item={item}
        uri={file.uri}
        isActive={isActive}
        cachePolicy="none"
        placeholder={thumbnail}
      />
    );
  }
  if (file.status === "failed") {
    return (
      <ViewerMessage
        icon="alert-circle-outline"
        title={`This ${item.type} didn't open`}
        message={describeFailure(file.error)}
      >
        <Button variant="secondary" label="Try again" onPress={onRetry} />
      </ViewerMessage>
    );
  }
  // A photo is a few chunks, so progress would only flash.
  if (file.status === "absent" || item.type !== "video") return null;
  return (
    <>
      {thumbnail}
      <ViewerMessage icon="lock-open-outline" title="Unlocking…">
        <ProgressBar label="Unlocking" fraction={file.writtenByteCount / Math.max(1, item.byteCount)} />
      </ViewerMessage>
    </>
  );
}
