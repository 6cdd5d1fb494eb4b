import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { DateTimeField } from "@/components/DateTimeField";
import { formatRelativeDay, formatTime } from "@/domain/date-format";
import { getDeviceDay, MINUTE_MS, toDeviceTime } from "@/domain/local-time";
import { PAST_TIME_MESSAGE } from "@/domain/reminder";
import { formatCount } from "@/domain/text-format";
import { useNow } from "@/services/use-now";
import { useRegionalFormats } from "@/services/use-regional-formats";
import { SPACING } from "@/theme/layout";

import { TimeReadout } from "./TimeReadout";

const DELAY_OPTIONS_MINUTES = [1, 5, 15, 30, 60];
const REFRESH_INTERVAL_MS = 1000;

interface RingTimeCardProps {
  delayMinutes: number;
  /** Null while the delay applies. */
  exactTime: number | null;
  onChangeDelay(delayMinutes: number): void;
  onChangeExactTime(exactTime: number | null): void;
}

export function RingTimeCard({
  delayMinutes,
  exactTime,
  onChangeDelay,
  onChangeExactTime,
}: RingTimeCardProps): ReactNode {
  const { uses24HourClock } = useRegionalFormats();
  const now = useNow(REFRESH_INTERVAL_MS);
  const fireAt = exactTime ?? now + delayMinutes * MINUTE_MS;
  const timeText = formatTime(toDeviceTime(fireAt), uses24HourClock);

  function selectDelay(minutes: number): void {
    onChangeExactTime(null);
    onChangeDelay(minutes);
  }

  return (
    <Card style={styles.card}>
      {exactTime === null ? (
        <TimeReadout value={`${delayMinutes} min`} detail={`at ${timeText}`} />
      ) : (
        <TimeReadout
          value={timeText}
          detail={formatRelativeDay(getDeviceDay(exactTime), getDeviceDay(now), "long")}
        />
      )}
      <View role="radiogroup" aria-label="Minutes until the call" style={styles.options}>
        {DELAY_OPTIONS_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            role="radio"
            label={String(minutes)}
            accessibilityLabel={formatCount(minutes, "minute")}
            isSelected={exactTime === null && minutes === delayMinutes}
            onPress={() => selectDelay(minutes)}
          />
        ))}
        <Chip
          role="radio"
          label="Set time"
          isSelected={exactTime !== null}
          onPress={() =>
            onChangeExactTime(roundToNearestMinutes(fireAt, { roundingMethod: "ceil" }).getTime())
          }
        />
      </View>
      {exactTime !== null && (
        <DateTimeField
          value={toDeviceTime(exactTime)}
          onChange={({ timestamp }) => onChangeExactTime(timestamp)}
          errorMessage={exactTime <= now ? PAST_TIME_MESSAGE : undefined}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md },
  options: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: SPACING.xs },
});
