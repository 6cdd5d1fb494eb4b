import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { DAY_MS } from "@/domain/local-time";
import { formatFireTime } from "@/domain/reminder";
import { formatCallDuration, type RescueCall } from "@/domain/rescue-call";
import { NotificationNotice } from "@/features/reminders/NotificationNotice";
import { useNow } from "@/services/use-now";
import { useRegionalFormats } from "@/services/use-regional-formats";
import { SPACING } from "@/theme/layout";

import { useCallController } from "../call-controller-context";
import { CallTips } from "./CallTips";
import { SetupContainer } from "./SetupContainer";
import { TimeReadout } from "./TimeReadout";

const REFRESH_INTERVAL_MS = 1000;

export function ScheduledCall({ call }: { call: RescueCall }): ReactNode {
  const { uses24HourClock } = useRegionalFormats();
  const { sendEvents } = useCallController();
  const now = useNow(REFRESH_INTERVAL_MS);
  const remainingMs = call.fireAt - now;

  return (
    <SetupContainer
      footer={
        <Button icon="moon-outline" label="Open standby screen" onPress={() => sendEvents("showStandby")} />
      }
    >
      <Card style={styles.card}>
        <AppText variant="subheading" role="heading" align="center">
          {call.choices.callerName} calls in
        </AppText>
        <TimeReadout
          value={
            remainingMs < DAY_MS ? formatCallDuration(remainingMs) : formatDistanceStrict(call.fireAt, now)
          }
          detail={formatFireTime(call.fireAt, now, uses24HourClock)}
        />
        <Button
          variant="destructive"
          label="Cancel call"
          onPress={() => sendEvents("cancel")}
          style={styles.cancelButton}
        />
      </Card>
      <NotificationNotice kind="call" isScheduled />
      <CallTips />
    </SetupContainer>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: 24 },
  cancelButton: { marginTop: SPACING.lg },
});
