import { type ReactNode, useState } from "react";

import { FieldButton } from "@/components/FieldButton";
import { FieldError } from "@/components/FieldError";
import { OptionSheet } from "@/components/OptionSheet";
import type { Option } from "@/components/SegmentedControl";

interface ReminderFieldProps {
  /** Null for no reminder. */
  leadMinutes: number | null;
  onChange(leadMinutes: number | null): void;
  errorMessage: string | undefined;
}

const LEAD_OPTIONS: Option<number>[] = [
  { value: 15, label: "15 minutes before" },
  { value: 30, label: "30 minutes before" },
  { value: 60, label: "1 hour before" },
  { value: 120, label: "2 hours before" },
  { value: 1440, label: "1 day before" },
];

export function ReminderField({ leadMinutes, onChange, errorMessage }: ReminderFieldProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <FieldButton
        label="Reminder"
        icon="notifications-outline"
        placeholder="Remind me"
        value={LEAD_OPTIONS.find(({ value }) => value === leadMinutes)?.label ?? null}
        onPress={() => setIsSheetOpen(true)}
      />
      <FieldError message={errorMessage} />
      {isSheetOpen && (
        <OptionSheet
          title="Remind me"
          options={[{ value: null, label: "No reminder" }, ...LEAD_OPTIONS]}
          value={leadMinutes}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
