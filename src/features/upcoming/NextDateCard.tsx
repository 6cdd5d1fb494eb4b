import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { Portrait } from "@/components/Portrait";
import { Touchable } from "@/components/Touchable";
import type { NextDate } from "@/db/up-next";
import { formatTime } from "@/domain/date-format";
import { formatDateHistory, formatDateStart, formatDateTitle, formatShareMessage } from "@/domain/date-text";
import { getDeviceDay } from "@/domain/local-time";
import { useServices } from "@/services/services-context";
import { useRegionalFormats } from "@/services/use-regional-formats";
import { MIN_TOUCH_SIZE, RADII, SPACING, useIsTwoPane } from "@/theme/layout";

import { RescueCallButton } from "./RescueCallButton";

const MAX_NOTES_LINE_COUNT = 6;

export function NextDateCard({ date, now }: { date: NextDate; now: number }): ReactNode {
  const { device, sharing } = useServices();
  const { uses24HourClock } = useRegionalFormats();
  const { width } = useWindowDimensions();
  const portraitSize = useIsTwoPane() ? width / 8 : Math.min(92, width / 4.2);
  const today = getDeviceDay(now);
  const { person, start, lastNotes, notesPreview } = date;
  const shareMutation = useMutation({
    mutationFn: () => sharing.shareText(formatShareMessage(date, today, uses24HourClock)),
    meta: { errorMessage: "Sharing didn't open. Give it another try." },
  });

  return (
    <Card>
      <View style={styles.summary}>
        <Touchable
          aria-label={`Open ${person.name}'s profile`}
          onPress={() => router.push(`/profiles/${person.id}`)}
        >
          <Portrait
            person={person}
            initialFontSize={portraitSize * 0.42}
            style={{ width: portraitSize, height: portraitSize, borderRadius: RADII.photo }}
          />
        </Touchable>
        <Touchable
          accessibilityHint="Edits this date"
          onPress={() => router.push(`/dates/${date.id}`)}
          style={styles.texts}
        >
          <AppText variant="overline">
            {start.timestamp <= now
              ? `Now · since ${formatTime(start, uses24HourClock)}`
              : formatDateStart(start, today, uses24HourClock)}
          </AppText>
          <AppText variant="heading" numberOfLines={4} maxFontSizeMultiplier={1.6}>
            {formatDateTitle(date)}
          </AppText>
          <AppText variant="caption">
            {formatDateHistory(date.doneDateCount, date.lastDoneDay, today)}
          </AppText>
        </Touchable>
      </View>
      {(lastNotes !== null || notesPreview !== "") && <Divider />}
      {notesPreview !== "" && <NotesExcerpt title="Your plan" text={notesPreview} dateId={date.id} />}
      {lastNotes && <NotesExcerpt title="Last time you wrote" {...lastNotes} />}
      <ButtonRow>
        {!device.isTablet && <RescueCallButton />}
        <Button
          variant="secondary"
          icon="share-outline"
          label="Tell a friend"
          onPress={() => shareMutation.mutate()}
        />
      </ButtonRow>
    </Card>
  );
}

function NotesExcerpt({ title, text, dateId }: { title: string; text: string; dateId: string }): ReactNode {
  return (
    <Touchable
      accessibilityHint="Opens these notes"
      onPress={() => router.push(`/dates/${dateId}`)}
      style={styles.notes}
    >
      <AppText variant="overline">{title}</AppText>
      <AppText numberOfLines={MAX_NOTES_LINE_COUNT}>{text.trim()}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: 14 },
  texts: { flex: 1, alignSelf: "stretch", justifyContent: "center", gap: 2 },
  notes: { minHeight: MIN_TOUCH_SIZE, gap: SPACING.xs },
});
