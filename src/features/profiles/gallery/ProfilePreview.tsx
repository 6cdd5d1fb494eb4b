import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Divider } from "@/components/Divider";
import { QueryContent } from "@/components/QueryContent";
import { ProfilePhotoHeader } from "@/features/media/ProfilePhotoHeader";
import { FlagRow } from "@/features/ratings/FlagRow";
import { ScoreBars } from "@/features/ratings/ScoreBars";
import { useToday } from "@/services/use-today";
import { RADII, SPACING } from "@/theme/layout";

import { ProfileSummary } from "../ProfileSummary";
import { useProfileOverviewQuery } from "../use-profile-overview-query";

const MAX_FLAG_COUNT = 3;

/** A profile at a glance, for the quick-preview sheet and the tablet's preview pane. */
export function ProfilePreview({ profileId }: { profileId: string }): ReactNode {
  const query = useProfileOverviewQuery(profileId);
  const today = useToday();
  return (
    <QueryContent query={query}>
      {(overview) =>
        overview && (
          <View>
            <ProfilePhotoHeader key={profileId} person={overview.profile} style={styles.photo} />
            <View style={styles.details}>
              <ProfileSummary overview={overview} />
              {overview.compatibility !== null && (
                <>
                  <Divider />
                  <ScoreBars scores={overview.scores} />
                </>
              )}
              {overview.flags.length > 0 && (
                <View>
                  {overview.flags.slice(0, MAX_FLAG_COUNT).map((flag) => (
                    <FlagRow key={flag.id} flag={flag} today={today} />
                  ))}
                </View>
              )}
              {overview.profile.notes !== "" && (
                <AppText color="textSecondary" numberOfLines={3}>
                  {overview.profile.notes}
                </AppText>
              )}
            </View>
          </View>
        )
      }
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1.4, borderRadius: RADII.photo },
  details: { gap: SPACING.md, paddingHorizontal: 9, paddingTop: SPACING.md },
});
