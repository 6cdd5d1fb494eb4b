import { useMutation } from "@tanstack/react-query";

import { showToast } from "@/components/ToastHost";
import { useDatabase } from "@/db/hooks/database-context";
import { readSetting } from "@/db/settings";
import { CALL_CHOICES_SETTING, type CallChoices } from "@/domain/call-choices";
import { createCall, createStandbyCall, type RescueCall } from "@/domain/rescue-call";
import { useRequestNotificationPermission } from "@/features/reminders/use-notification-access";
import { useServices } from "@/services/services-context";

import { useCallController } from "../call-controller-context";

const TEST_CALL_DELAY_MS = 5000;

interface CallStarter {
  /** With a null `exactTime` the call rings after the chosen delay. */
  startCall(exactTime: number | null): void;
  startTestCall(): void;
}

export function useCallStarter(): CallStarter {
  const { clock } = useServices();
  const database = useDatabase();
  const { saveCall } = useCallController();
  const requestPermission = useRequestNotificationPermission();

  const { mutate: scheduleCall } = useMutation({
    async mutationFn(buildCall: (choices: CallChoices, now: number) => RescueCall) {
      // The prompt comes first, so that it does not use up the call's delay.
      await requestPermission();
      // The screen's copy can lag behind a choice that was made a moment ago.
      const choices = await readSetting(database, CALL_CHOICES_SETTING);
      const isSaved = await saveCall(buildCall(choices, clock.now()));
      if (!isSaved) showToast({ message: "The call didn't save, so it only rings while Fondly stays open." });
    },
    meta: { errorMessage: "The call wasn't scheduled. Give it another try." },
  });

  return {
    startCall: (exactTime) =>
      scheduleCall((choices, now) => createCall(choices, now, exactTime ?? undefined)),
    startTestCall: () =>
      scheduleCall((choices, now) => createStandbyCall(choices, now, now + TEST_CALL_DELAY_MS)),
  };
}
