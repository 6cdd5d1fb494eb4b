import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { Card } from "@/components/Card";
import { confirmAction } from "@/components/ConfirmationHost";
import { EmptyState } from "@/components/EmptyState";
import { Avatar } from "@/components/Portrait";
import { QueryContent } from "@/components/QueryContent";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import { showToast } from "@/components/ToastHost";
import {
  type DeletedProfile,
  listDeletedProfiles,
  purgeProfile,
  restoreProfile,
} from "@/db/deleted-profiles";
import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { DELETION_RETENTION_MS } from "@/db/tombstones";
import { DAY_MS } from "@/domain/local-time";
import { formatCount, joinDetails } from "@/domain/text-format";
import { useNow } from "@/services/use-now";
import { SPACING } from "@/theme/layout";

export function RecentlyDeletedScreen(): ReactNode {
  const now = useNow();
  const query = useDatabaseQuery(["deletedProfiles"], listDeletedProfiles);
  const restoration = useDatabaseMutation(restoreProfile);
  const purge = useDatabaseMutation(purgeProfile);

  function restoreToJournal({ id, name }: DeletedProfile): void {
    restoration.mutate(id, { onSuccess: () => showToast({ message: `${name} is back in your journal` }) });
  }

  async function confirmAndPurge({ id, name }: DeletedProfile): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${name} for good?`,
      message: "Their profile, dates, flags, reminders and media will be erased. This can't be undone.",
      confirmLabel: "Delete for good",
      isDestructive: true,
    });
    if (isConfirmed) purge.mutate(id);
  }

  function renderProfile(profile: DeletedProfile): ReactNode {
    const remainingDayCount = Math.max(
      1,
      Math.ceil((profile.deletedAt + DELETION_RETENTION_MS - now) / DAY_MS),
    );
    return (
      <Card key={profile.id}>
        <View style={styles.person}>
          <Avatar person={{ ...profile, coverPath: null }} />
          <View style={styles.texts}>
            <AppText variant="subheading">{profile.name}</AppText>
            <AppText variant="caption">
              {joinDetails([
                formatCount(profile.dateCount, "date"),
                `${formatCount(remainingDayCount, "day")} left`,
              ])}
            </AppText>
          </View>
        </View>
        <ButtonRow>
          <Button variant="secondary" label="Restore" onPress={() => restoreToJournal(profile)} />
          <Button variant="destructive" label="Delete now" onPress={() => confirmAndPurge(profile)} />
        </ButtonRow>
      </Card>
    );
  }

  return (
    <ScreenContainer
      header={<ScreenHeader navigation="back" overline="Kept for 30 days" title="Recently deleted" />}
    >
      <QueryContent query={query}>
        {(profiles) =>
          profiles.length === 0 ? (
            <EmptyState
              icon="arrow-undo-outline"
              title="Nothing here"
              message="A profile you delete waits here for 30 days, in case you change your mind."
            />
          ) : (
            profiles.map(renderProfile)
          )
        }
      </QueryContent>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  texts: { flex: 1 },
});
