import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";

import type { AddMedia } from "./use-add-media";

export function NoMediaState({ addMedia }: { addMedia: AddMedia }): ReactNode {
  return (
    <EmptyState
      icon="images-outline"
      title="No photos yet"
      message="Keep their photos, videos and screenshots in one place."
    >
      <Button
        variant="secondary"
        icon="add"
        label="Add photos or videos"
        isLoading={addMedia.isImporting}
        onPress={addMedia.openMenu}
      />
    </EmptyState>
  );
}
