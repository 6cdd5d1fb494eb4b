import { type ReactNode, useRef, useState } from "react";

import { AppText } from "@/components/AppText";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { SectionHeader } from "@/components/SectionHeader";
import { ensureProfile } from "@/db/date-entries";
import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import type { DatePerson } from "@/domain/date-entry";
import { AddMediaButton } from "@/features/media/AddMediaButton";
import { FlagSheet } from "@/features/ratings/FlagSheet";
import { ScoresSheet } from "@/features/ratings/ScoresSheet";

import { usePersonOverview } from "./use-person-overview";

interface ProfileUpdatesSectionProps {
  title: string;
  person: DatePerson;
  onProfileCreated(person: DatePerson): void;
}

type SheetName = "flag" | "scores";

/** Flags, scores and media belong to the profile and are saved at once, so someone new gets a profile first. */
export function ProfileUpdatesSection({
  title,
  person,
  onProfileCreated,
}: ProfileUpdatesSectionProps): ReactNode {
  const overview = usePersonOverview(person);
  const [openSheet, setOpenSheet] = useState<{ name: SheetName; profileId: string } | null>(null);
  // A second tap can start before `person` has the id that the first one created.
  const createdProfileIds = useRef(new WeakMap<DatePerson, string>());
  const profileMutation = useDatabaseMutation(async (transaction) => {
    const id = await ensureProfile(transaction, {
      ...person,
      id: createdProfileIds.current.get(person) ?? person.id,
    });
    createdProfileIds.current.set(person, id);
    return id;
  });

  function reportProfileId(profileId: string): string {
    if (profileId !== person.id) onProfileCreated({ ...person, id: profileId });
    return profileId;
  }

  function showSheet(name: SheetName): void {
    profileMutation.mutate(undefined, {
      onSuccess: (profileId) => setOpenSheet({ name, profileId: reportProfileId(profileId) }),
    });
  }

  const closeSheet = (): void => setOpenSheet(null);
  const latestFlag = overview?.flags[0];
  const compatibility = overview?.compatibility ?? null;

  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        <ListRow
          icon="flag-outline"
          title="Add a flag"
          subtitle={latestFlag ? `Latest: ${latestFlag.text}` : "A green one or a red one"}
          onPress={() => showSheet("flag")}
        />
        <ListRow
          icon="options-outline"
          title="Update ratings"
          subtitle={compatibility === null ? "Not rated yet" : `${compatibility}% compatible`}
          onPress={() => showSheet("scores")}
        />
      </ListCard>
      <AddMediaButton profileId={() => profileMutation.mutateAsync().then(reportProfileId)} />
      {person.id === null && (
        <AppText variant="caption" align="center">
          Using any of these adds {person.name} to your profiles right away.
        </AppText>
      )}
      {openSheet?.name === "flag" && <FlagSheet profileId={openSheet.profileId} onClose={closeSheet} />}
      {openSheet?.name === "scores" && <ScoresSheet profileId={openSheet.profileId} onClose={closeSheet} />}
    </>
  );
}
