import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";

import { DateTimeField } from "@/components/DateTimeField";
import { FormSheet } from "@/components/FormSheet";
import { FormTextField } from "@/components/FormTextField";
import { Portal } from "@/components/Portal";
import { type Option, SegmentedControl } from "@/components/SegmentedControl";
import { useSingleSubmit } from "@/components/use-single-submit";
import { restoreFlag, saveFlag } from "@/db/flags";
import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import { createFlagFormSchema, type Flag, type FlagFormValues, type FlagKind } from "@/domain/flag";
import { getDeviceDay, toDeviceTime } from "@/domain/local-time";
import { useNow } from "@/services/use-now";

import { useUndoableDeletion } from "./use-undoable-deletion";

interface FlagSheetProps {
  profileId: string;
  /** Omit to add a flag. */
  flag?: Flag;
  onClose(): void;
}

const KIND_OPTIONS: Option<FlagKind>[] = [
  { value: "green", label: "Green flag" },
  { value: "red", label: "Red flag" },
];

export function FlagSheet(props: FlagSheetProps): ReactNode {
  return (
    <Portal>
      <FlagForm {...props} />
    </Portal>
  );
}

function FlagForm({ profileId, flag, onClose }: FlagSheetProps): ReactNode {
  const now = useNow();
  const { control, handleSubmit, formState } = useForm<FlagFormValues, unknown, FlagFormValues>({
    resolver: zodResolver(createFlagFormSchema(getDeviceDay(now))),
    defaultValues: {
      kind: flag?.kind ?? "green",
      text: flag?.text ?? "",
      noted: flag ? { timestamp: flag.notedAt, utcOffsetMinutes: flag.utcOffsetMinutes } : toDeviceTime(now),
    },
  });
  const mutation = useDatabaseMutation((transaction, { kind, text, noted }: FlagFormValues) =>
    saveFlag(transaction, {
      id: flag?.id ?? transaction.createId(),
      profileId,
      kind,
      text,
      notedAt: noted.timestamp,
      utcOffsetMinutes: noted.utcOffsetMinutes,
    }),
  );
  const submitFlag = handleSubmit(useSingleSubmit(mutation, onClose));
  const deleteFlag = useUndoableDeletion("flags", "Flag deleted", onClose, restoreFlag);

  return (
    <FormSheet
      title={flag ? "Edit flag" : "Add a flag"}
      hasChanges={formState.isDirty}
      saveLabel="Save flag"
      onSave={submitFlag}
      deletion={flag && { label: "Delete flag", onPress: () => deleteFlag(flag.id) }}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <SegmentedControl
            label="Kind of flag"
            options={KIND_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="text"
        label="What did you notice?"
        autoFocus={!flag}
        multiline
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => submitFlag()}
      />
      <Controller
        control={control}
        name="noted"
        render={({ field, fieldState }) => (
          <DateTimeField
            isDayOnly
            value={field.value}
            onChange={field.onChange}
            errorMessage={fieldState.error?.message}
          />
        )}
      />
    </FormSheet>
  );
}
