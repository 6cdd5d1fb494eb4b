import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useRef, useState } from "react";
import { type FieldErrors, useController, useForm } from "react-hook-form";
import { type KeyboardAwareScrollViewRef, KeyboardController } from "react-native-keyboard-controller";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FormTextField } from "@/components/FormTextField";
import { navigateBack } from "@/components/navigate-back";
import { ScoreSlider } from "@/components/ScoreSlider";
import { ScreenContainer } from "@/components/ScreenContainer";
import { SegmentedControl } from "@/components/SegmentedControl";
import { showToast } from "@/components/ToastHost";
import { useDiscardGuard } from "@/components/use-discard-guard";
import { useSingleSubmit } from "@/components/use-single-submit";
import { saveDateEntry } from "@/db/date-entries";
import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import {
  type DateDetails,
  type DateStatus,
  dateStatusSchema,
  type StoredDateDetails,
} from "@/domain/date-entry";
import { createDateFormSchema, type DateFormValues, getDefaultStatus } from "@/domain/date-form";
import { DATE_STATUS_LABELS } from "@/domain/date-text";
import type { ZonedTime } from "@/domain/local-time";
import { PersonPicker } from "@/features/people/PersonPicker";
import { useEnableReminderAlerts } from "@/features/reminders/use-notification-access";
import { useServices } from "@/services/services-context";
import { useNow } from "@/services/use-now";
import { SPACING } from "@/theme/layout";

import { DateFormHeader } from "./DateFormHeader";
import { DeleteDateButton } from "./DeleteDateButton";
import { ProfileUpdatesSection } from "./ProfileUpdatesSection";
import { ScheduleCard } from "./ScheduleCard";

interface DateFormProps {
  /** Null for a new date. */
  storedDate: StoredDateDetails | null;
  /** Read on the first render only. */
  defaultValues: DateFormValues;
  /** What the user set out to do with a new date: log it or plan it. */
  requestedStatus?: DateStatus;
}

const STATUS_OPTIONS = dateStatusSchema.options.map((value) => ({ value, label: DATE_STATUS_LABELS[value] }));

export function DateForm({ storedDate, defaultValues, requestedStatus }: DateFormProps): ReactNode {
  const { playHaptic } = useServices();
  const now = useNow();
  const { control, handleSubmit, formState } = useForm<DateFormValues, unknown, DateDetails>({
    mode: "onChange",
    resolver: zodResolver(createDateFormSchema(now, storedDate)),
    defaultValues,
  });
  const { field: personField, fieldState: personState } = useController({ control, name: "person" });
  const { field: ratingField } = useController({ control, name: "rating" });
  const { field: statusField } = useController({
    control,
    name: "status",
    rules: { deps: ["start", "reminderLeadMinutes"] },
  });
  // A new date's status follows its day until the user chooses one.
  const [isStatusAutomatic, setIsStatusAutomatic] = useState(storedDate === null);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scheduleCardY = useRef(0);
  const isNewlyDone = statusField.value === "done" && storedDate?.status !== "done";

  const allowLeaving = useDiscardGuard(formState.isDirty);
  const enableReminderAlerts = useEnableReminderAlerts();
  const mutation = useDatabaseMutation(async (transaction, details: DateDetails) => {
    await saveDateEntry(transaction, details, storedDate);
    return details;
  });
  const saveDate = useSingleSubmit(mutation, ({ status, reminderLeadMinutes }) => {
    playHaptic("success");
    if (!storedDate) showToast({ message: "Date saved" });
    if (status === "planned" && reminderLeadMinutes !== null) void enableReminderAlerts();
    closeEditor();
  });

  function closeEditor(): void {
    allowLeaving();
    navigateBack();
  }

  function selectStatus(status: DateStatus): void {
    setIsStatusAutomatic(false);
    statusField.onChange(status);
  }

  function updateAutomaticStatus(start: ZonedTime): void {
    // A rated date is never switched to planned, which would drop its rating.
    if (isStatusAutomatic && ratingField.value === null) {
      statusField.onChange(getDefaultStatus(start, now, requestedStatus));
    }
  }

  // react-hook-form focuses an invalid person or notes field, which scrolls it into view. The others take no focus.
  async function revealInvalidField({ person, notes }: FieldErrors<DateFormValues>): Promise<void> {
    playHaptic("error");
    if (person || notes) return;
    // The scroll view restores its earlier offset while the keyboard closes.
    await KeyboardController.dismiss();
    scrollViewRef.current?.scrollTo({ y: scheduleCardY.current - SPACING.xs });
  }

  return (
    <ScreenContainer
      scrollViewRef={scrollViewRef}
      header={
        <DateFormHeader
          person={personField.value}
          status={statusField.value}
          isNewDate={storedDate === null}
          onChangePerson={personField.onChange}
        />
      }
      footer={
        <Button
          label="Save date"
          isLoading={mutation.isPending}
          onPress={() => void handleSubmit(saveDate, revealInvalidField)()}
        />
      }
    >
      {personField.value === null && (
        <Card title="Who with?">
          <PersonPicker
            canAddPerson
            ref={personField.ref}
            errorMessage={personState.error?.message}
            onSelect={personField.onChange}
          />
        </Card>
      )}
      <SegmentedControl
        label="Status"
        options={STATUS_OPTIONS}
        value={statusField.value}
        onChange={selectStatus}
      />
      {statusField.value === "done" && (
        <Card style={{ paddingBottom: SPACING.sm }}>
          <ScoreSlider label="Rating" value={ratingField.value} onValueChange={ratingField.onChange} />
        </Card>
      )}
      <ScheduleCard
        control={control}
        storedStart={storedDate?.start}
        onStartChange={updateAutomaticStatus}
        onLayout={({ nativeEvent }) => {
          scheduleCardY.current = nativeEvent.layout.y;
        }}
      />
      <Card title="Notes">
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          isLabelHidden
          multiline
          placeholder={
            statusField.value === "planned"
              ? "What to bring, what to ask about…"
              : "How it felt, what to remember next time…"
          }
        />
      </Card>
      {personField.value && (
        <ProfileUpdatesSection
          title={isNewlyDone ? "While it's fresh" : "On their profile"}
          person={personField.value}
          onProfileCreated={personField.onChange}
        />
      )}
      {storedDate && <DeleteDateButton dateId={storedDate.id} onDeleted={closeEditor} />}
    </ScreenContainer>
  );
}
