import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { navigateBack } from "@/components/navigate-back";
import { ScreenContainer } from "@/components/ScreenContainer";
import { type Option, SegmentedControl } from "@/components/SegmentedControl";
import { useScreenPadding } from "@/components/use-screen-padding";
import { ProfileDatesSection } from "@/features/dates/ProfileDatesSection";
import { ProfileMediaSection } from "@/features/media/ProfileMediaSection";
import { ProfilePhotoHeader } from "@/features/media/ProfilePhotoHeader";
import { ProfileRemindersSection } from "@/features/reminders/ProfileRemindersSection";
import { SPACING } from "@/theme/layout";
import { createThemedStyles } from "@/theme/theme-context";

import { ProfileSummary } from "../ProfileSummary";
import { NotesSection } from "./NotesSection";
import type { ProfileLayoutProps } from "./profile-layout-props";
import { ProfileActions } from "./ProfileActions";

export type ProfileSection = "about" | "dates" | "reminders" | "media";

interface OneColumnProfileProps extends ProfileLayoutProps {
  section: ProfileSection;
  onChangeSection(section: ProfileSection): void;
}

const SECTION_OPTIONS: Option<ProfileSection>[] = [
  { value: "about", label: "About" },
  { value: "dates", label: "Dates" },
  { value: "reminders", label: "Reminders" },
  { value: "media", label: "Media" },
];

export function OneColumnProfile({
  overview,
  menuButton,
  ratingsSection,
  flagsSection,
  detailsSection,
  astroButton,
  dateIdeasButton,
  section,
  onChangeSection,
}: OneColumnProfileProps): ReactNode {
  const { profile } = overview;
  const styles = useStyles();
  const padding = useScreenPadding();
  const { height: windowHeight } = useWindowDimensions();
  const photoHeight = Math.round(windowHeight * (profile.coverPath === null ? 0.3 : 0.4));

  // The bar turns opaque as the photo leaves, so that cards never run under the status bar.
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollOffset.set(contentOffset.y));
  const opaqueOffset = Math.max(20, photoHeight - padding.top - 110);
  const barOpacity = useAnimatedStyle(() => ({
    opacity: withTiming(scrollOffset.get() > opaqueOffset ? 1 : 0, { duration: 140 }),
  }));

  return (
    <ScreenContainer isScrollable={false} isFullWidth>
      <Animated.ScrollView onScroll={handleScroll} scrollEventThrottle={16}>
        <ProfilePhotoHeader person={profile} style={[styles.photo, { height: photoHeight }]} />
        <View
          style={[styles.content, { paddingHorizontal: padding.horizontal, paddingBottom: padding.bottom }]}
        >
          <Card>
            <ProfileSummary overview={overview} />
          </Card>
          <ProfileActions profile={profile} />
          <SegmentedControl
            label="Section"
            options={SECTION_OPTIONS}
            value={section}
            onChange={onChangeSection}
          />
          {section === "about" && (
            <>
              {ratingsSection}
              {flagsSection}
              <NotesSection profile={profile} />
              {detailsSection}
              {astroButton}
            </>
          )}
          {section === "dates" && (
            <>
              <ProfileDatesSection profileId={profile.id} maxRowCount={10} />
              {dateIdeasButton}
            </>
          )}
          {section === "reminders" && <ProfileRemindersSection profileId={profile.id} />}
          {section === "media" && <ProfileMediaSection profileId={profile.id} layout="grid" />}
        </View>
      </Animated.ScrollView>
      <View style={[styles.bar, { paddingTop: padding.top, paddingHorizontal: padding.horizontal }]}>
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.barBackground, barOpacity]}>
          <AppText variant="heading" align="center" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {profile.name}
          </AppText>
        </Animated.View>
        <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />
        {menuButton}
      </View>
    </ScreenContainer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: { borderBottomLeftRadius: 32, borderBottomRightRadius: 32 },
  content: { gap: SPACING.md, paddingTop: SPACING.md },
  bar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    flexDirection: "row",
    justifyContent: "space-between",
    paddingBottom: SPACING.sm,
  },
  barBackground: {
    justifyContent: "flex-end",
    paddingHorizontal: 76,
    paddingBottom: 17,
    backgroundColor: colors.sheetBackground,
    boxShadow: colors.cardShadow,
  },
}));
