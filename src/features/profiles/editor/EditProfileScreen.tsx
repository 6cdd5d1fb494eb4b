import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { MissingRecordScreen } from "@/components/MissingRecordScreen";
import { navigateBack } from "@/components/navigate-back";
import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import { saveProfileEdit } from "@/db/profiles";
import type { Profile } from "@/domain/profile";
import type { ProfileDetails } from "@/domain/profile-form";

import { useProfileOverviewQuery } from "../use-profile-overview-query";
import { ProfileForm } from "./ProfileForm";

export function EditProfileScreen(): ReactNode {
  const { id, focus } = useLocalSearchParams<{ id: string; focus?: string }>();
  const query = useProfileOverviewQuery(id);

  // The form keeps the profile as first read, so that a sync can neither reset nor close it.
  const [initialProfile, setInitialProfile] = useState<Profile | null>(null);
  if (!initialProfile && query.data) setInitialProfile(query.data.profile);

  return initialProfile ? (
    <ProfileEditor initialProfile={initialProfile} focusedField={focus} />
  ) : (
    <MissingRecordScreen recordType="profile" query={query} />
  );
}

function ProfileEditor({
  initialProfile,
  focusedField,
}: {
  initialProfile: Profile;
  focusedField?: string;
}): ReactNode {
  const mutation = useDatabaseMutation((transaction, details: ProfileDetails) =>
    saveProfileEdit(transaction, initialProfile, details),
  );
  return (
    <ProfileForm
      storedProfile={initialProfile}
      focusedField={focusedField}
      mutation={mutation}
      onSaved={navigateBack}
    />
  );
}
