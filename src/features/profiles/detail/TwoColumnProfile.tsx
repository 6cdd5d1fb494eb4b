import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ProfileDatesSection } from "@/features/dates/ProfileDatesSection";
import { ProfileMediaSection } from "@/features/media/ProfileMediaSection";
import { ProfilePhotoHeader } from "@/features/media/ProfilePhotoHeader";
import { ProfileRemindersSection } from "@/features/reminders/ProfileRemindersSection";
import { RADII, SPACING } from "@/theme/layout";

import { ProfileSummary } from "../ProfileSummary";
import { NotesSection } from "./NotesSection";
import type { ProfileLayoutProps } from "./profile-layout-props";
import { ProfileActions } from "./ProfileActions";

export function TwoColumnProfile({
  overview,
  menuButton,
  ratingsSection,
  flagsSection,
  detailsSection,
  astroButton,
  dateIdeasButton,
}: ProfileLayoutProps): ReactNode {
  const { profile } = overview;
  return (
    <ScreenContainer
      isFullWidth
      header={
        <ScreenHeader navigation="back" overline="Profiles" title={profile.name}>
          <ProfileActions profile={profile} />
          {menuButton}
        </ScreenHeader>
      }
    >
      <View style={styles.columns}>
        <View style={styles.photoColumn}>
          <ProfilePhotoHeader person={profile} style={styles.photo} />
          <ProfileMediaSection profileId={profile.id} layout="strip" />
          <Card>
            <ProfileSummary overview={overview} />
          </Card>
          {detailsSection}
          {astroButton}
        </View>
        <View style={styles.journalColumn}>
          <View style={styles.sectionPair}>
            <View style={styles.pairedSection}>{ratingsSection}</View>
            <View style={styles.pairedSection}>{flagsSection}</View>
          </View>
          <ProfileDatesSection profileId={profile.id} maxRowCount={3} />
          <NotesSection profile={profile} />
          <ProfileRemindersSection profileId={profile.id} />
          {dateIdeasButton}
        </View>
      </View>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: SPACING.screenEdge },
  photoColumn: { flex: 2, gap: SPACING.md },
  journalColumn: { flex: 3, gap: SPACING.md },
  photo: { aspectRatio: 1.15, borderRadius: RADII.card },
  sectionPair: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.md, columnGap: SPACING.screenEdge },
  pairedSection: { flexGrow: 1, flexBasis: 280, gap: SPACING.md },
});
