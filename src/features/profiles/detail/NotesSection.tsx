import { router } from "expo-router";
import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { SectionHeader } from "@/components/SectionHeader";
import type { Profile } from "@/domain/profile";

export function NotesSection({ profile: { id, notes } }: { profile: Profile }): ReactNode {
  const hasNotes = notes.trim() !== "";
  const actionLabel = hasNotes ? "Edit" : "Add";
  return (
    <>
      <SectionHeader
        title="Notes"
        action={{
          label: actionLabel,
          accessibilityLabel: `${actionLabel} notes`,
          onPress: () => router.push(`/profiles/${id}/edit?focus=notes`),
        }}
      />
      <Card>
        {hasNotes ? (
          <AppText selectable>{notes.trim()}</AppText>
        ) : (
          <AppText color="textSecondary">The little things worth remembering go here.</AppText>
        )}
      </Card>
    </>
  );
}
