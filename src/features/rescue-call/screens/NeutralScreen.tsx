import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useScreenPadding } from "@/components/use-screen-padding";
import { formatDay, formatTime } from "@/domain/date-format";
import { getDeviceDay, toDeviceTime } from "@/domain/local-time";
import type { RescueCall } from "@/domain/rescue-call";
import { useNow } from "@/services/use-now";
import { useRegionalFormats } from "@/services/use-regional-formats";
import { NEUTRAL_SCREEN_COLORS } from "@/theme/call-theme";
import { SPACING } from "@/theme/layout";

import { CallIcon } from "./CallIcon";
import { CallText } from "./CallText";
import { UnlockControl } from "./UnlockControl";

const REFRESH_INTERVAL_MS = 1000;
const TEXT_COLOR = NEUTRAL_SCREEN_COLORS.text;

/** Looks like a locked phone, before and after a call. A scheduled call's time passes for an alarm. */
export function NeutralScreen({ call }: { call: RescueCall }): ReactNode {
  const { uses24HourClock } = useRegionalFormats();
  const padding = useScreenPadding();
  const now = useNow(REFRESH_INTERVAL_MS);
  const today = getDeviceDay(now);
  const [clockDigits] = formatTime(toDeviceTime(now), uses24HourClock).split(" ");

  return (
    <View style={[styles.screen, { paddingTop: padding.top + SPACING.xl, paddingBottom: padding.bottom }]}>
      <View>
        <CallText size={20} color={TEXT_COLOR}>
          {formatDay(today, today, "long")}
        </CallText>
        <CallText size={92} color={TEXT_COLOR} allowFontScaling={false}>
          {clockDigits}
        </CallText>
        {call.state === "scheduled" && (
          <View style={styles.alarm}>
            <CallIcon name="remind" size={16} color={TEXT_COLOR} />
            <CallText size={15} color={TEXT_COLOR}>
              {formatTime(toDeviceTime(call.fireAt), uses24HourClock)}
            </CallText>
          </View>
        )}
        {call.state === "ended" && (
          <CallText size={15} color={TEXT_COLOR} numberOfLines={2}>
            {call.isMissed ? `Missed call from ${call.choices.callerName}` : "Call ended"}
          </CallText>
        )}
      </View>
      <UnlockControl canCancel={call.state === "scheduled"} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: "space-between", paddingHorizontal: SPACING.screenEdge },
  alarm: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
});
