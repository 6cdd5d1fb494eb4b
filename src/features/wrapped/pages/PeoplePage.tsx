import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar, Portrait } from "@/components/Portrait";
import { Reveal } from "@/components/Reveal";
import { formatCompatibility } from "@/domain/compatibility";
import { formatCount } from "@/domain/text-format";
import { getStoryPerson, type StoryPerson } from "@/domain/wrapped-story";
import { COLORS, PHOTO_COLORS } from "@/theme/colors";
import { RADII } from "@/theme/layout";
import { STORY_THEMES } from "@/theme/wrapped-colors";

import { useStoryLayout } from "../story/story-layout";
import { Headline, type PageProps, StoryPage } from "../story/StoryPage";
import { CountingText, StoryText } from "../story/StoryText";

interface RankedPerson {
  rank: number;
  person: StoryPerson;
  compatibility: number | null;
  dateCount: number;
}

const { accent } = STORY_THEMES.people;

function formatLabel({ rank, person, compatibility, dateCount }: RankedPerson): string {
  const score = compatibility === null ? "not rated" : `${compatibility}% compatible`;
  return `Number ${rank}, ${person.name}, ${score}, ${formatCount(dateCount, "date")}`;
}

export function PeoplePage({ story }: PageProps): ReactNode {
  const { scale } = useStoryLayout();
  const [first, ...others] = story.topPeople.map(({ profileId, ...figures }, index) => ({
    rank: index + 1,
    person: getStoryPerson(story, profileId),
    ...figures,
  }));
  const texts =
    first?.compatibility === null
      ? { title: "Good company.", message: "Who you made time for." }
      : { title: "Top of your list.", message: "By what matters to you." };
  return (
    <StoryPage headline={<Headline {...texts} />}>
      <View style={{ gap: 8 * scale }}>
        {first && <FirstPerson entry={first} isAlone={others.length === 0} />}
        {others.map((entry) => (
          <PersonRow key={entry.rank} entry={entry} />
        ))}
      </View>
    </StoryPage>
  );
}

function FirstPerson({ entry, isAlone }: { entry: RankedPerson; isAlone: boolean }): ReactNode {
  const { scale } = useStoryLayout();
  const { person, compatibility, dateCount } = entry;
  const width = (isAlone ? 230 : 168) * scale;
  const shape = {
    width,
    height: width * 1.26,
    borderTopLeftRadius: width / 2,
    borderTopRightRadius: width / 2,
  };
  return (
    <View
      accessible
      aria-label={formatLabel(entry)}
      style={[isAlone ? styles.centered : styles.row, { gap: 18 * scale, marginBottom: 10 * scale }]}
    >
      <Reveal effect="zoom" delayMs={250}>
        <Portrait person={person} initialFontSize={width * 0.45} style={[styles.portrait, shape]} />
      </Reveal>
      <Reveal delayMs={400} style={isAlone ? styles.centered : styles.texts}>
        <StoryText size={28} weight="bold" numberOfLines={2} align={isAlone ? "center" : undefined}>
          {person.name}
        </StoryText>
        {compatibility !== null && (
          <View style={styles.score}>
            <CountingText size={68} color={accent} value={compatibility} />
            <StoryText size={30} weight="bold" color={accent}>
              %
            </StoryText>
          </View>
        )}
        <StoryText size={16} weight="medium">
          {formatCount(dateCount, "date")} together
        </StoryText>
      </Reveal>
    </View>
  );
}

function PersonRow({ entry }: { entry: RankedPerson }): ReactNode {
  const { scale } = useStoryLayout();
  const { rank, person, compatibility, dateCount } = entry;
  return (
    <Reveal
      accessible
      aria-label={formatLabel(entry)}
      delayMs={450 + rank * 130}
      style={[styles.row, styles.personRow, { paddingVertical: 8 * scale }]}
    >
      <StoryText size={17} weight="bold" color={accent} maxFontSizeMultiplier={1.4}>
        {rank}
      </StoryText>
      <Avatar person={person} size={42 * scale} />
      <StoryText size={17} numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.texts}>
        {person.name}
      </StoryText>
      <StoryText size={13} weight="regular" maxFontSizeMultiplier={1.2}>
        {formatCount(dateCount, "date")}
      </StoryText>
      <StoryText size={18} weight="bold" color={accent} maxFontSizeMultiplier={1.2}>
        {formatCompatibility(compatibility)}
      </StoryText>
    </Reveal>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  centered: { alignItems: "center" },
  texts: { flex: 1 },
  score: { flexDirection: "row", alignItems: "baseline", gap: 2 },
  portrait: {
    borderRadius: RADII.photo,
    borderWidth: 5,
    borderColor: PHOTO_COLORS.frame,
    boxShadow: COLORS.light.raisedShadow,
  },
  personRow: {
    gap: 10,
    paddingHorizontal: 16,
    borderRadius: RADII.photo,
    backgroundColor: COLORS.light.surface,
  },
});
