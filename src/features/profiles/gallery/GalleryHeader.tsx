import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { IconButton } from "@/components/IconButton";
import { type MenuItem, MenuSheet } from "@/components/MenuSheet";
import { ScreenHeader } from "@/components/ScreenHeader";
import type { JournalTotals } from "@/db/gallery";
import { formatCount, joinDetails } from "@/domain/text-format";

const ADD_ITEMS: MenuItem[] = [
  {
    title: "Blank profile",
    subtitle: "A name is all it takes",
    icon: "person-add-outline",
    onPress: () => router.push("/profiles/new"),
  },
  {
    title: "From Instagram screenshot",
    subtitle: "Reads their name on this device",
    icon: "logo-instagram",
    onPress: () => router.push("/profiles/from-screenshot"),
  },
];

export function GalleryHeader({ profileCount, doneDateCount }: JournalTotals): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasProfiles = profileCount > 0;
  const totals = joinDetails([
    formatCount(profileCount, "person", "people"),
    formatCount(doneDateCount, "date"),
  ]);

  return (
    <ScreenHeader overline={hasProfiles ? totals : "Your journal"} title="Profiles">
      <IconButton icon="settings-outline" label="Settings" onPress={() => router.push("/settings")} />
      {hasProfiles && (
        <IconButton variant="primary" icon="add" label="Add a profile" onPress={() => setIsMenuOpen(true)} />
      )}
      {isMenuOpen && (
        <MenuSheet title="Add a profile" items={ADD_ITEMS} onClose={() => setIsMenuOpen(false)} />
      )}
    </ScreenHeader>
  );
}
