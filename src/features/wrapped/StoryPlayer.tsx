import backgroundMusic from "@assets/audio/wrapped_loop.m4a";
import newFacesSong from "@assets/audio/wrapped_new_faces.m4a";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { FadeIn, useReducedMotion } from "react-native-reanimated";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { navigateBack } from "@/components/navigate-back";
import { useScreenPadding } from "@/components/use-screen-padding";
import { useSound } from "@/components/use-sound";
import { useSettingMutation, useSettingQuery } from "@/db/hooks/use-setting";
import { IS_WRAPPED_MUTED_SETTING, listStoryPages, type WrappedStory } from "@/domain/wrapped-story";
import { useIsJournalCovered } from "@/features/app-lock/use-is-journal-covered";
import { useServices } from "@/services/services-context";
import { useObservable } from "@/services/use-observable";
import { SPACING } from "@/theme/layout";
import { ColorSchemeContext } from "@/theme/theme-context";
import { STORY_THEMES } from "@/theme/wrapped-colors";

import { STORY_PAGES } from "./pages/story-pages";
import { ShareSheet } from "./share/ShareSheet";
import { StoryBackground } from "./story/StoryBackground";
import { StoryHeader } from "./story/StoryHeader";
import { StoryProgress } from "./story/StoryProgress";
import { StoryViewport } from "./story/StoryViewport";

function useIsStoryVisible(): boolean {
  const appStatus = useObservable(useServices().appStatus);
  const isFocused = useIsFocused();
  const isCovered = useIsJournalCovered();
  return appStatus === "active" && isFocused && !isCovered;
}

export function StoryPlayer({ story }: { story: WrappedStory }): ReactNode {
  const padding = useScreenPadding();
  const isVisible = useIsStoryVisible();
  const isScreenReaderEnabled = useObservable(useServices().isScreenReaderEnabled);
  const canAutoAdvance = !useReducedMotion() && !isScreenReaderEnabled;
  const isMuted = useSettingQuery(IS_WRAPPED_MUTED_SETTING).data;
  const muteMutation = useSettingMutation(IS_WRAPPED_MUTED_SETTING);

  const [requestedIndex, setRequestedIndex] = useState(0);
  // A pause by the button lasts until it is pressed again; a pause by scrolling ends with the page.
  const [pauseCause, setPauseCause] = useState<"button" | "scroll" | null>(null);
  const [isHeld, setIsHeld] = useState(false);
  const [isShareOpen, setIsShareOpen] = useState(false);

  const pageIds = listStoryPages(story);
  // A sync can remove a page while the story is open.
  const pageIndex = Math.min(requestedIndex, pageIds.length - 1);
  const pageId = pageIds[pageIndex] ?? "summary";
  const isLastPage = pageIndex === pageIds.length - 1;
  const hasTimer = canAutoAdvance && !isLastPage;
  const { Page, durationMs } = STORY_PAGES[pageId];
  const theme = STORY_THEMES[pageId];

  const music = pageId === "newFaces" ? newFacesSong : backgroundMusic;
  useSound(isVisible && isMuted === false ? music : null, { mode: "music", isLooping: true });

  function showPage(index: number): void {
    const newPageId = pageIds[index];
    if (!newPageId) return;
    setRequestedIndex(index);
    if (pauseCause === "scroll") setPauseCause(null);
    AccessibilityInfo.announceForAccessibility(
      `${STORY_PAGES[newPageId].title}, page ${index + 1} of ${pageIds.length}`,
    );
  }
  const showPreviousPage = (): void => showPage(pageIndex - 1);
  const showNextPage = (): void => showPage(pageIndex + 1);

  return (
    <View style={[styles.screen, { backgroundColor: theme.background[1] }]}>
      <ColorSchemeContext value={theme.scheme}>
        {isVisible && <StatusBar style={theme.scheme === "dark" ? "light" : "dark"} />}
        <Animated.View key={pageId} entering={FadeIn.duration(600)} style={StyleSheet.absoluteFill}>
          <StoryBackground theme={theme} />
        </Animated.View>

        <View style={{ paddingTop: padding.top, paddingHorizontal: padding.horizontal }}>
          <StoryProgress
            pageIndex={pageIndex}
            pageCount={pageIds.length}
            timer={
              hasTimer
                ? {
                    durationMs,
                    isRunning: isVisible && !pauseCause && !isHeld && !isShareOpen,
                    onEnd: showNextPage,
                  }
                : null
            }
          />
          <StoryHeader story={story}>
            {hasTimer && (
              <IconButton
                variant="plain"
                icon={pauseCause ? "play" : "pause"}
                label={pauseCause ? "Play" : "Pause"}
                onPress={() => setPauseCause(pauseCause ? null : "button")}
              />
            )}
            <IconButton
              variant="plain"
              icon={isMuted ? "volume-mute-outline" : "volume-medium-outline"}
              label={isMuted ? "Unmute" : "Mute"}
              onPress={() => muteMutation.mutate(!isMuted)}
            />
            <IconButton variant="plain" icon="close" label="Close Wrapped" onPress={navigateBack} />
          </StoryHeader>
        </View>

        <StoryViewport
          pageId={pageId}
          onPrevious={showPreviousPage}
          onNext={showNextPage}
          onHoldChange={setIsHeld}
          onScrollStart={() => setPauseCause(pauseCause ?? "scroll")}
        >
          <Page story={story} />
        </StoryViewport>

        <View
          style={[
            styles.footer,
            { paddingBottom: padding.bottomInset, paddingHorizontal: padding.horizontal },
          ]}
        >
          <IconButton
            variant="filled"
            icon="chevron-back"
            label="Previous page"
            disabled={pageIndex === 0}
            onPress={showPreviousPage}
          />
          <Button
            variant={isLastPage ? "primary" : "secondary"}
            icon="share-outline"
            label="Share"
            onPress={() => setIsShareOpen(true)}
            style={styles.shareButton}
          />
          <IconButton
            variant="filled"
            icon={isLastPage ? "refresh" : "chevron-forward"}
            label={isLastPage ? "Watch again" : "Next page"}
            onPress={isLastPage ? () => showPage(0) : showNextPage}
          />
        </View>
      </ColorSchemeContext>
      {isShareOpen && <ShareSheet story={story} onClose={() => setIsShareOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  footer: {
    width: "100%",
    maxWidth: 460,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingTop: SPACING.sm,
  },
  shareButton: { flex: 1 },
});
