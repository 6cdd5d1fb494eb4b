import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { ListCard } from "@/components/ListCard";
import { QueryContent } from "@/components/QueryContent";
import { RecyclingList } from "@/components/RecyclingList";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useScreenPadding } from "@/components/use-screen-padding";
import { useToday } from "@/services/use-today";
import { SPACING } from "@/theme/layout";

import { DateRow } from "./DateRow";
import { NoDatesCard } from "./NoDatesCard";
import { useProfileDatesQuery } from "./use-profile-dates-query";

export function ProfileDatesScreen(): ReactNode {
  const { id: profileId } = useLocalSearchParams<{ id: string }>();
  const today = useToday();
  const padding = useScreenPadding();
  const query = useProfileDatesQuery(profileId);
  const personName = query.data?.[0]?.person.name;

  return (
    <ScreenContainer
      isScrollable={false}
      header={
        <ScreenHeader
          navigation="back"
          overline={personName ? `With ${personName}` : "Your journal"}
          title="All dates"
        >
          <IconButton
            variant="primary"
            icon="add"
            label="Add a date"
            onPress={() => router.push({ pathname: "/dates/new", params: { profileId } })}
          />
        </ScreenHeader>
      }
    >
      <RecyclingList
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={{ paddingVertical: SPACING.xs }}>
            <ListCard>
              <DateRow date={item} today={today} groupedBy="person" />
            </ListCard>
          </View>
        )}
        ListEmptyComponent={
          <QueryContent query={query}>{() => <NoDatesCard profileId={profileId} />}</QueryContent>
        }
        // A new date is inserted first, and would otherwise be added above the visible rows.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: padding.horizontal, paddingBottom: padding.bottom }}
      />
    </ScreenContainer>
  );
}
