import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { QueryContent } from "./QueryContent";
import { ScreenContainer } from "./ScreenContainer";
import { ScreenHeader } from "./ScreenHeader";

const CONTENT_BY_TYPE = {
  profile: {
    title: "Profile",
    icon: "person-outline",
    message: "If it was deleted in the last 30 days, you can bring it back.",
    action: { label: "Open Recently deleted", onPress: () => router.push("/settings/recently-deleted") },
  },
  date: {
    title: "Date",
    icon: "calendar-outline",
    message: "It may have been deleted.",
    action: { label: "Open the calendar", onPress: () => router.dismissTo("/calendar") },
  },
  reminder: {
    title: "Reminder",
    icon: "notifications-outline",
    message: "It may have been deleted.",
    action: { label: "See all reminders", onPress: () => router.dismissTo("/reminders") },
  },
} as const;

interface MissingRecordScreenProps {
  recordType: keyof typeof CONTENT_BY_TYPE;
  query: UseQueryResult;
}

/** Shown while the query for a screen's record is loading, has failed, or has found nothing. */
export function MissingRecordScreen({ recordType, query }: MissingRecordScreenProps): ReactNode {
  const { title, icon, message, action } = CONTENT_BY_TYPE[recordType];
  return (
    <ScreenContainer
      // The first read usually ends within a frame, for which a header would flash.
      header={query.isFetched && <ScreenHeader navigation="back" overline="Your journal" title={title} />}
    >
      <QueryContent query={query}>
        {() => (
          <EmptyState icon={icon} title={`This ${recordType} isn't here`} message={message}>
            <Button variant="secondary" {...action} />
          </EmptyState>
        )}
      </QueryContent>
    </ScreenContainer>
  );
}
