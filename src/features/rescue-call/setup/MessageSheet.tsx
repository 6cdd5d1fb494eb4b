import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/ListCard";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { updateCallChoices } from "@/db/call-choices";
import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import { formatDuration } from "@/domain/media-format";
import { useServices } from "@/services/services-context";

import { listMessages } from "../call-sounds";
import type { ChoiceSheetProps } from "./choice-sheet-props";
import { RecordingCard } from "./RecordingCard";
import { SoundOption } from "./SoundRow";
import { useMessageRecorder } from "./use-message-recorder";

export function MessageSheet({ choices, onClose }: ChoiceSheetProps): ReactNode {
  const { device, fileStore } = useServices();
  const { mutate: updateChoices } = useDatabaseMutation(updateCallChoices);
  const { state, startRecording, stopRecording } = useMessageRecorder();

  if (state.status === "recording") {
    return (
      <Sheet
        title="Message"
        onClose={onClose}
        footer={<Button icon="stop" label="Stop and save" onPress={stopRecording} />}
      >
        <RecordingCard startedAt={state.startedAt} />
      </Sheet>
    );
  }

  return (
    <Sheet title="Message" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <ListCard>
        {listMessages(choices, fileStore).map(({ id, title, durationMs, source }) => (
          <SoundOption
            key={id}
            title={title}
            subtitle={formatDuration(durationMs)}
            // Stops a preview before the recorder sets its audio mode.
            source={state.status === "starting" ? null : source}
            isSelected={id === choices.message}
            onPress={() => updateChoices({ message: id })}
          />
        ))}
      </ListCard>
      {state.status === "denied" && (
        <Notice
          icon="mic-off-outline"
          message="Allow the microphone for Fondly to record a message."
          action={{ label: "Open Settings", onPress: () => void device.openSystemSettings() }}
        />
      )}
      {state.status === "failed" && <Notice isError message="That didn't record. Give it another try." />}
      <Button
        variant="secondary"
        icon="mic-outline"
        label={choices.recording ? "Replace your recording" : "Record your own"}
        isLoading={state.status === "starting"}
        onPress={startRecording}
      />
      <AppText variant="caption" align="center">
        A friend’s voice works best. It stays on this phone.
      </AppText>
    </Sheet>
  );
}
