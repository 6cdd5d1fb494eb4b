import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { IsCallScreenShownContext } from "@/components/call-screen-context";
import { useDatabase } from "@/db/hooks/database-context";
import { useServices } from "@/services/services-context";
import { useObservable } from "@/services/use-observable";
import { NEUTRAL_SCREEN_COLORS } from "@/theme/call-theme";

import { createCallController } from "./call-controller";
import { CallControllerContext } from "./call-controller-context";
import { CallOverlay } from "./screens/CallOverlay";
import { useIsInBackground } from "./use-is-in-background";
import { useQuickActionRegistration } from "./use-quick-action-registration";

/** Draws the standby, call and neutral screens above `children`, and hides `children` meanwhile. */
export function RescueCallGate({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const database = useDatabase();
  const [controller] = useState(() => createCallController(database, services));
  const call = useObservable(controller.call);
  const isInBackground = useIsInBackground();
  const isScreenShown = call?.isScreenShown === true;

  // A launch into a call mounts nothing of the journal. Once mounted it stays, so that a call loses no open form.
  const [isJournalMounted, setIsJournalMounted] = useState(false);
  if (!isJournalMounted && call !== undefined && !isScreenShown) setIsJournalMounted(true);

  useEffect(() => controller.connectController(), [controller]);
  useQuickActionRegistration();

  return (
    <CallControllerContext value={controller}>
      <View
        collapsable={false}
        aria-hidden={isScreenShown}
        style={[styles.journal, isScreenShown && styles.hidden]}
      >
        <IsCallScreenShownContext value={isScreenShown}>
          {isJournalMounted && children}
        </IsCallScreenShownContext>
      </View>
      {/* The system shows the app's last frame while a tapped notification opens it. */}
      {isInBackground && call?.state === "scheduled" && (
        <View style={[StyleSheet.absoluteFill, styles.blankFrame]} />
      )}
      {call && isScreenShown && <CallOverlay call={call} />}
    </CallControllerContext>
  );
}

const styles = StyleSheet.create({
  journal: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: "none" },
  blankFrame: { backgroundColor: NEUTRAL_SCREEN_COLORS.background },
});
