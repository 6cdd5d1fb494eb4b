import { router } from "expo-router";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { Notice } from "@/components/Notice";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { findDuplicateProfile } from "@/db/profiles";
import { parseInstagramHandle } from "@/domain/instagram";
import { cleanPastedText } from "@/domain/pasted-text";

import type { ProfileFormControl } from "./profile-form-control";

interface DuplicateNoticeProps {
  control: ProfileFormControl;
  ownId: string | null;
  /** False from the moment of saving, when a new profile would match itself. */
  isEnabled: boolean;
}

export function DuplicateNotice({ control, ownId, isEnabled }: DuplicateNoticeProps): ReactNode {
  const [instagramText, phoneText] = useWatch({ control, name: ["instagram", "phone"] });
  const contact = {
    instagram: parseInstagramHandle(instagramText),
    phone: cleanPastedText(phoneText) || null,
  };
  const { data: duplicate } = useDatabaseQuery(
    ["duplicateProfile", contact, ownId],
    (reader) => findDuplicateProfile(reader, contact, ownId),
    { enabled: isEnabled, keepsPreviousData: true },
  );
  if (!duplicate) return null;

  return (
    <Notice
      icon="people-outline"
      message={`${duplicate.name} already has this ${duplicate.matchedField === "phone" ? "phone number" : "Instagram handle"}.`}
      action={{ label: "Open their profile", onPress: () => router.push(`/profiles/${duplicate.id}`) }}
    />
  );
}
