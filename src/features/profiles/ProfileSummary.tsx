import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { CompatibilityRing } from "@/components/CompatibilityRing";
import { Divider } from "@/components/Divider";
import { ZodiacIcon } from "@/components/Icon";
import { Statistic } from "@/components/Statistic";
import type { ProfileOverview } from "@/db/profile-overview";
import { calculateAge } from "@/domain/birthday";
import { joinDetails } from "@/domain/text-format";
import { formatZodiacSign } from "@/domain/zodiac";
import { DistanceStatistic } from "@/features/places/DistanceStatistic";
import { useToday } from "@/services/use-today";
import { SPACING } from "@/theme/layout";

const LONG_NAME_LENGTH = 24;

/** A profile's name, compatibility and figures, as the content of a card. */
export function ProfileSummary({ overview }: { overview: ProfileOverview }): ReactNode {
  const { profile, compatibility, doneDateCount, averageDateRating } = overview;
  const details = joinDetails([
    profile.zodiac && formatZodiacSign(profile.zodiac),
    calculateAge(profile, useToday())?.toString(),
    profile.instagram && `@${profile.instagram}`,
  ]);

  return (
    <>
      <View style={styles.identity}>
        <View style={styles.texts}>
          {profile.archived && <AppText variant="overline">Archived</AppText>}
          <AppText variant={profile.name.length > LONG_NAME_LENGTH ? "heading" : "title"} role="heading">
            {profile.name}
          </AppText>
          {details !== "" && (
            <AppText color="textSecondary">
              {profile.zodiac && (
                <>
                  <ZodiacIcon sign={profile.zodiac} />{" "}
                </>
              )}
              {details}
            </AppText>
          )}
        </View>
        <CompatibilityRing compatibility={compatibility} />
      </View>
      <Divider />
      <View style={styles.statistics}>
        <Statistic value={String(doneDateCount)} label={doneDateCount === 1 ? "date" : "dates"} />
        <Divider isVertical />
        <Statistic value={averageDateRating?.toFixed(1) ?? "—"} label="avg. rating" />
        <Divider isVertical />
        <DistanceStatistic profile={profile} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  texts: { flex: 1 },
  statistics: { flexDirection: "row", gap: SPACING.md },
});
