import { router } from "expo-router";
import type { ReactNode } from "react";

import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import { createProfile } from "@/db/profiles";
import type { ProfileDetails } from "@/domain/profile-form";

import { ProfileForm } from "./ProfileForm";

export function NewProfileScreen(): ReactNode {
  const mutation = useDatabaseMutation<ProfileDetails, string>(createProfile);
  return (
    <ProfileForm
      storedProfile={null}
      focusedField="name"
      mutation={mutation}
      onSaved={(profileId) => router.replace(`/profiles/${profileId}`)}
    />
  );
}
