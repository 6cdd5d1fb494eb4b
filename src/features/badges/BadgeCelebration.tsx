import { router, usePathname } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { Reveal } from "@/components/Reveal";
import { Sheet } from "@/components/Sheet";
import { listUncelebratedBadges, markBadgesCelebrated } from "@/db/badges";
import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import type { BadgeDefinition } from "@/domain/badges";
import { useIsJournalCovered } from "@/features/app-lock/use-is-journal-covered";
import { useServices } from "@/services/services-context";
import { SPACING } from "@/theme/layout";

import { BadgeHero } from "./BadgeHero";
import { BadgeMedal } from "./BadgeMedal";
import { Confetti } from "./Confetti";

// The date editor navigates away after saving, which would close a sheet that had opened above it.
const EDITOR_PATH_PREFIX = "/dates/";

/** Shows one sheet for the badges that this device has just earned. */
export function BadgeCelebration(): ReactNode {
  const isEditorOpen = usePathname().startsWith(EDITOR_PATH_PREFIX);
  const isCovered = useIsJournalCovered();
  const { data: badges } = useDatabaseQuery(["uncelebrated-badges"], listUncelebratedBadges);
  const markCelebrated = useDatabaseMutation(markBadgesCelebrated);
  // The sheet must close even when the write fails.
  const [dismissedBadges, setDismissedBadges] = useState<BadgeDefinition[]>();

  function dismissSheet(): void {
    setDismissedBadges(badges);
    markCelebrated.mutate();
  }

  const [firstBadge, ...otherBadges] = badges ?? [];
  if (!firstBadge || badges === dismissedBadges || isEditorOpen || isCovered) return null;
  return <CelebrationSheet firstBadge={firstBadge} otherBadges={otherBadges} onClose={dismissSheet} />;
}

interface CelebrationSheetProps {
  firstBadge: BadgeDefinition;
  otherBadges: BadgeDefinition[];
  onClose(): void;
}

function CelebrationSheet({ firstBadge, otherBadges, onClose }: CelebrationSheetProps): ReactNode {
  const { playHaptic } = useServices();
  const badges = [firstBadge, ...otherBadges];
  const title = badges.length === 1 ? "You earned a badge" : `You earned ${badges.length} badges`;

  useEffect(() => {
    playHaptic("success");
    AccessibilityInfo.announceForAccessibility(title);
  }, [playHaptic, title]);

  function openDex(): void {
    onClose();
    if (router.canDismiss()) router.dismissAll();
    router.navigate("/dex");
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="secondary" label="See the Dex" onPress={openDex} />
          <Button label="Love it" onPress={onClose} />
        </ButtonRow>
      }
    >
      <View>
        <BadgeHero code={firstBadge.code} otherCodes={otherBadges.map(({ code }) => code)} />
        {badges.length === 1 ? (
          <Reveal delayMs={300} style={{ gap: SPACING.xs }}>
            <AppText variant="title" align="center">
              {firstBadge.name}
            </AppText>
            <AppText color="textSecondary" align="center">
              {firstBadge.condition}
            </AppText>
          </Reveal>
        ) : (
          <Reveal delayMs={300}>
            <ListCard>
              {badges.map(({ code, name, condition }) => (
                <ListRow
                  key={code}
                  accessible
                  title={name}
                  subtitle={condition}
                  leading={<BadgeMedal code={code} size={40} />}
                />
              ))}
            </ListCard>
          </Reveal>
        )}
        <Confetti />
      </View>
    </Sheet>
  );
}
