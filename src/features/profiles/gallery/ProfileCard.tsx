import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { FlagIcon, ZodiacIcon } from "@/components/Icon";
import { PhotoCaption } from "@/components/PhotoCaption";
import { Portrait } from "@/components/Portrait";
import { Touchable } from "@/components/Touchable";
import { formatCompatibility } from "@/domain/compatibility";
import { formatStartDay } from "@/domain/date-format";
import type { GalleryCard } from "@/domain/gallery";
import type { LocalDay } from "@/domain/local-time";
import { formatCount, joinDetails } from "@/domain/text-format";
import { formatZodiacSign } from "@/domain/zodiac";
import { RADII, SPACING } from "@/theme/layout";
import { createThemedStyles } from "@/theme/theme-context";

/** Flat, so that `memo` skips a card whose values did not change when the list is read again. */
interface ProfileCardProps extends Omit<GalleryCard, "matchedText"> {
  today: LocalDay;
  searchSnippet: string | null;
  isSelected: boolean;
  onPress(profileId: string): void;
  onLongPress(profileId: string): void;
}

export const CARD_MARGIN = 6;
const NO_BREAK_SPACE = "\u00a0";

export const ProfileCard = memo(function ProfileCard({
  today,
  searchSnippet,
  isSelected,
  onPress,
  onLongPress,
  ...profile
}: ProfileCardProps): ReactNode {
  const styles = useStyles();
  const { id, name, zodiac, compatibility, greenFlagCount, redFlagCount, nextDateWallClock } = profile;
  const details = joinDetails([
    zodiac && formatZodiacSign(zodiac),
    formatCount(profile.doneDateCount, "date").replace(" ", NO_BREAK_SPACE),
  ]);
  const nextDay =
    nextDateWallClock === null
      ? null
      : formatStartDay({ timestamp: nextDateWallClock, utcOffsetMinutes: 0 }, today, "short");
  const status = profile.archived ? "Archived" : nextDay;
  const spokenDetails = [
    name,
    compatibility === null ? "not rated" : `${compatibility}% compatible`,
    formatCount(greenFlagCount, "green flag"),
    formatCount(redFlagCount, "red flag"),
    details,
    status,
    searchSnippet,
  ];

  return (
    <Touchable
      aria-label={spokenDetails.filter(Boolean).join(", ")}
      accessibilityActions={[{ name: "longpress", label: "Quick preview" }]}
      onAccessibilityAction={() => onLongPress(id)}
      onPress={() => onPress(id)}
      onLongPress={() => onLongPress(id)}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View>
        <Portrait person={profile} initialFontSize={64} style={styles.portrait} />
        <PhotoCaption text={formatCompatibility(compatibility)} style={styles.score} />
        {status !== null && (
          <PhotoCaption
            icon={profile.archived ? "archive" : "calendar"}
            text={status}
            style={styles.status}
          />
        )}
      </View>
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <AppText variant="subheading" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <View style={styles.flagCounts}>
            <FlagIcon kind="green" size={13} />
            <AppText variant="caption" weight="semibold" color="positive" style={styles.greenCount}>
              {greenFlagCount}
            </AppText>
            <FlagIcon kind="red" size={13} />
            <AppText variant="caption" weight="semibold" color="negative">
              {redFlagCount}
            </AppText>
          </View>
        </View>
        {searchSnippet === null ? (
          <AppText variant="caption" numberOfLines={2}>
            {zodiac && (
              <>
                <ZodiacIcon sign={zodiac} size={13} />{" "}
              </>
            )}
            {details}
          </AppText>
        ) : (
          <AppText variant="caption" numberOfLines={3}>
            {searchSnippet}
          </AppText>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    margin: CARD_MARGIN,
    padding: 5,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
  },
  selectedCard: { backgroundColor: colors.surfaceSelected, boxShadow: colors.selectionShadow },
  portrait: { aspectRatio: 1, borderRadius: RADII.photo },
  score: { top: SPACING.sm, right: SPACING.sm },
  status: { bottom: SPACING.sm, left: SPACING.sm },
  texts: { padding: 9, gap: 1 },
  nameRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.xs },
  name: { flexGrow: 1 },
  flagCounts: { flexDirection: "row", alignItems: "center", gap: 3 },
  greenCount: { marginRight: SPACING.xs },
}));
