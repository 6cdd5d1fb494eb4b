import { zodResolver } from "@hookform/resolvers/zod";
import type { UseMutationResult } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { Controller, useForm } from "react-hook-form";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Chip, ChipGroup } from "@/components/Chip";
import { DateTimeField } from "@/components/DateTimeField";
import { FormTextField } from "@/components/FormTextField";
import { navigateBack } from "@/components/navigate-back";
import { Notice } from "@/components/Notice";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useDiscardGuard } from "@/components/use-discard-guard";
import { useSingleSubmit } from "@/components/use-single-submit";
import { toDeviceTime } from "@/domain/local-time";
import { createReminderFormSchema, type Reminder, type ReminderFormValues } from "@/domain/reminder";
import { getDefaultFireTime, listSuggestedTimes } from "@/domain/reminder-times";
import { useUndoableDeletion } from "@/features/ratings/use-undoable-deletion";
import { useServices } from "@/services/services-context";

import { NotificationNotice } from "../NotificationNotice";
import { useEnableReminderAlerts } from "../use-notification-access";
import { ReminderLinkFields } from "./ReminderLinkFields";

interface ReminderFormProps {
  /** Omit for a new reminder. */
  storedReminder?: Reminder;
  prefilledProfileId?: string;
  mutation: UseMutationResult<void, Error, ReminderFormValues>;
}

export function ReminderForm({ storedReminder, prefilledProfileId, mutation }: ReminderFormProps): ReactNode {
  const { clock } = useServices();
  const [openedAt] = useState(() => clock.now());
  const { control, handleSubmit, formState } = useForm<ReminderFormValues, unknown, ReminderFormValues>({
    resolver: zodResolver(createReminderFormSchema(() => clock.now(), storedReminder?.fireAt)),
    defaultValues: storedReminder ?? {
      title: "",
      fireAt: getDefaultFireTime(openedAt),
      profileId: prefilledProfileId ?? null,
      dateId: null,
    },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const enableReminderAlerts = useEnableReminderAlerts();

  function closeEditor(): void {
    allowLeaving();
    navigateBack();
  }

  const deleteReminder = useUndoableDeletion("reminders", "Reminder deleted", closeEditor);
  const saveReminder = useSingleSubmit(mutation, () => {
    closeEditor();
    void enableReminderAlerts();
  });

  return (
    <ScreenContainer
      header={
        <ScreenHeader
          navigation="close"
          overline="Little nudges"
          title={storedReminder ? "Edit reminder" : "New reminder"}
        />
      }
      footer={
        <Button label="Save reminder" isLoading={mutation.isPending} onPress={handleSubmit(saveReminder)} />
      }
    >
      <Card title="Remind me to">
        <FormTextField
          control={control}
          name="title"
          label="Title"
          isLabelHidden
          placeholder="Wish them luck, book a table…"
          autoFocus={!storedReminder}
          returnKeyType="done"
        />
      </Card>
      <Controller
        control={control}
        name="fireAt"
        render={({ field, fieldState }) => (
          <Card title="When">
            <DateTimeField
              value={toDeviceTime(field.value)}
              onChange={({ timestamp }) => field.onChange(timestamp)}
              errorMessage={fieldState.error?.message}
            />
            <ChipGroup>
              {listSuggestedTimes(openedAt).map(({ label, fireAt }) => (
                <Chip
                  key={label}
                  role="radio"
                  label={label}
                  isSelected={fireAt === field.value}
                  onPress={() => field.onChange(fireAt)}
                />
              ))}
            </ChipGroup>
          </Card>
        )}
      />
      {storedReminder && storedReminder.leadMinutes !== null && (
        <Notice
          icon="link-outline"
          message="This reminder moves with its date, unless you give it another time here."
        />
      )}
      <ReminderLinkFields control={control} />
      <NotificationNotice kind="reminder" isScheduled={false} />
      {storedReminder && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label="Delete reminder"
          onPress={() => deleteReminder(storedReminder.id)}
        />
      )}
    </ScreenContainer>
  );
}
