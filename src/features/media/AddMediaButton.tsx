import type { ReactNode } from "react";

import { Button } from "@/components/Button";

import type { ProfileTarget } from "./import/use-library-import";
import { useAddMedia } from "./use-add-media";

export function AddMediaButton({ profileId }: { profileId: ProfileTarget }): ReactNode {
  const { openMenu, isImporting, sheets } = useAddMedia(profileId);
  return (
    <>
      <Button
        variant="secondary"
        icon="images-outline"
        label="Add photos or videos"
        isLoading={isImporting}
        onPress={openMenu}
      />
      {sheets}
    </>
  );
}
