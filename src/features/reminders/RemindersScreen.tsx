import { router } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { QueryContent } from "@/components/QueryContent";
import { RecyclingList } from "@/components/RecyclingList";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useScreenPadding } from "@/components/use-screen-padding";
import { groupReminders } from "@/domain/reminder";
import { useNow } from "@/services/use-now";
import { SPACING } from "@/theme/layout";

import { NotificationNotice } from "./NotificationNotice";
import { ReminderCell } from "./ReminderCell";
import { useRemindersQuery } from "./use-reminders-query";

function addReminder(): void {
  router.push("/reminders/new");
}

export function RemindersScreen(): ReactNode {
  const padding = useScreenPadding();
  const now = useNow();
  const query = useRemindersQuery();
  const openCount = query.data?.filter(({ done }) => !done).length ?? 0;
  const cells = useMemo(
    () =>
      groupReminders(query.data ?? [], now).flatMap((group) =>
        group.reminders.map((reminder) => ({ group, reminder })),
      ),
    [now, query.data],
  );

  return (
    <ScreenContainer
      isScrollable={false}
      header={
        <ScreenHeader
          navigation="back"
          overline={openCount > 0 ? `${openCount} to do` : "Little nudges"}
          title="Reminders"
        >
          <IconButton variant="primary" icon="add" label="New reminder" onPress={addReminder} />
        </ScreenHeader>
      }
    >
      <RecyclingList
        data={cells}
        keyExtractor={({ reminder }) => reminder.id}
        renderItem={({ item }) => <ReminderCell {...item} now={now} />}
        // The list would otherwise follow a reminder that moves to "Done".
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: padding.horizontal, paddingBottom: padding.bottom }}
        ListHeaderComponent={<NotificationNotice kind="reminder" isScheduled={openCount > 0} />}
        ListEmptyComponent={
          <View style={styles.emptyState}>
            <QueryContent query={query}>
              {() => (
                <EmptyState
                  icon="notifications-outline"
                  title="No reminders yet"
                  message="Their big interview, the table to book, the text you meant to send."
                >
                  <Button variant="secondary" label="Add a reminder" onPress={addReminder} />
                </EmptyState>
              )}
            </QueryContent>
          </View>
        }
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({ emptyState: { paddingTop: SPACING.md } });
