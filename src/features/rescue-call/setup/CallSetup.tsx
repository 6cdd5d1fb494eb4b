import { type ReactNode, useRef, useState } from "react";
import { View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { Button } from "@/components/Button";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { Avatar } from "@/components/Portrait";
import { SectionHeader } from "@/components/SectionHeader";
import { type Option, SegmentedControl } from "@/components/SegmentedControl";
import { updateCallChoices } from "@/db/call-choices";
import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import { type CallChoices, RINGTONE_NAMES } from "@/domain/call-choices";
import { formatDuration } from "@/domain/media-format";
import { joinDetails } from "@/domain/text-format";
import { NotificationNotice } from "@/features/reminders/NotificationNotice";
import { useServices } from "@/services/services-context";
import { useIsNarrow } from "@/theme/layout";

import { getChosenMessage, RINGTONE_SOURCES } from "../call-sounds";
import { CallerSheet } from "./CallerSheet";
import { CallTips } from "./CallTips";
import { MessageSheet } from "./MessageSheet";
import { RingTimeCard } from "./RingTimeCard";
import { RingtoneSheet } from "./RingtoneSheet";
import { SetupContainer } from "./SetupContainer";
import { SoundRow } from "./SoundRow";
import { useCallStarter } from "./use-call-starter";

const MODE_OPTIONS: Option<CallChoices["mode"]>[] = [
  { value: "audio", label: "Audio message" },
  { value: "silent", label: "Silent" },
];

export function CallSetup({ choices }: { choices: CallChoices }): ReactNode {
  const { clock, fileStore, playHaptic } = useServices();
  const { startCall, startTestCall } = useCallStarter();
  const isNarrow = useIsNarrow();
  const { mutate: updateChoices } = useDatabaseMutation(updateCallChoices);
  const [exactTime, setExactTime] = useState<number | null>(null);
  const [openSheet, setOpenSheet] = useState<"caller" | "ringtone" | "message" | null>(null);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const ringTimeOffsetRef = useRef(0);

  const { callerName, callerPhotoPath, ringtone } = choices;
  const message = getChosenMessage(choices, fileStore);
  const sheetProps = { choices, onClose: () => setOpenSheet(null) };
  // A preview that ended behind a sheet would reset the audio mode, which on iOS stops a recording.
  const canPreview = openSheet === null;

  function scrollToRingTime(): void {
    scrollViewRef.current?.scrollTo({ y: ringTimeOffsetRef.current });
  }

  function changeExactTime(newTime: number | null): void {
    if (exactTime === null && newTime !== null && isNarrow) scrollToRingTime();
    setExactTime(newTime);
  }

  function scheduleCall(): void {
    if (exactTime === null || exactTime > clock.now()) return startCall(exactTime);
    playHaptic("error");
    scrollToRingTime();
  }

  return (
    <SetupContainer
      scrollViewRef={scrollViewRef}
      footer={<Button label="Schedule call" onPress={scheduleCall} />}
    >
      <NotificationNotice kind="call" isScheduled={false} />
      <ListCard>
        <ListRow
          title={callerName}
          subtitle="Caller name and photo"
          icon={callerPhotoPath === null ? "person-outline" : undefined}
          leading={
            callerPhotoPath !== null && (
              <Avatar size={40} person={{ id: "", name: callerName, coverPath: callerPhotoPath }} />
            )
          }
          onPress={() => setOpenSheet("caller")}
        />
        <SoundRow
          icon="musical-notes-outline"
          title={RINGTONE_NAMES[ringtone]}
          subtitle="Ringtone"
          source={canPreview ? RINGTONE_SOURCES[ringtone] : null}
          onPress={() => setOpenSheet("ringtone")}
        />
      </ListCard>

      <SectionHeader title={exactTime === null ? "Ring in" : "Ring at"} />
      <View onLayout={({ nativeEvent }) => (ringTimeOffsetRef.current = nativeEvent.layout.y)}>
        <RingTimeCard
          delayMinutes={choices.delayMinutes}
          exactTime={exactTime}
          onChangeDelay={(delayMinutes) => updateChoices({ delayMinutes })}
          onChangeExactTime={changeExactTime}
        />
      </View>

      <SectionHeader title="When you answer" />
      <SegmentedControl
        label="When you answer"
        options={MODE_OPTIONS}
        value={choices.mode}
        onChange={(mode) => updateChoices({ mode })}
      />
      <ListCard>
        {choices.mode === "audio" ? (
          <SoundRow
            icon="mic-outline"
            title={message.title}
            subtitle={joinDetails([
              formatDuration(message.durationMs),
              !choices.recording && "or record your own",
            ])}
            source={canPreview ? message.source : null}
            onPress={() => setOpenSheet("message")}
          />
        ) : (
          <ListRow
            icon="volume-mute-outline"
            title="You do the talking"
            subtitle="Only the call timer runs"
          />
        )}
      </ListCard>

      <Button variant="secondary" icon="call-outline" label="Try a test call" onPress={startTestCall} />
      <CallTips />

      {openSheet === "caller" && <CallerSheet {...sheetProps} />}
      {openSheet === "ringtone" && <RingtoneSheet {...sheetProps} />}
      {openSheet === "message" && <MessageSheet {...sheetProps} />}
    </SetupContainer>
  );
}
