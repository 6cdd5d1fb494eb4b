import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { MenuSheet } from "@/components/MenuSheet";
import { SAVE_ERROR_META } from "@/db/hooks/use-database-mutation";

import { type ProfileTarget, useLibraryImport } from "./import/use-library-import";

export interface AddMedia {
  openMenu(): void;
  isImporting: boolean;
  /** The menu and the import's sheets, for the caller to render. */
  sheets: ReactNode;
}

export function useAddMedia(target: ProfileTarget): AddMedia {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { openLibrary, isImporting, sheet } = useLibraryImport(target);
  const { mutate: openCamera } = useMutation({
    mutationFn: async () => (typeof target === "string" ? target : target()),
    onSuccess: (profileId) => router.push(`/profiles/${profileId}/camera`),
    meta: SAVE_ERROR_META,
  });

  const menu = (
    <MenuSheet
      title="Add photos or videos"
      onClose={() => setIsMenuOpen(false)}
      items={[
        {
          title: "Choose from library",
          subtitle: "Photos, screenshots, and videos up to 200 MB",
          icon: "images-outline",
          onPress: openLibrary,
        },
        {
          title: "Take a photo or video",
          subtitle: "Stays out of your camera roll",
          icon: "camera-outline",
          onPress: openCamera,
        },
      ]}
    />
  );
  return {
    openMenu: () => setIsMenuOpen(true),
    isImporting,
    sheets: (
      <>
        {isMenuOpen && menu}
        {sheet}
      </>
    ),
  };
}
