import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";

import type { DateTimePickerProps } from "@/services/date-time-picker";
import { useTheme } from "@/theme/theme-context";
import { FONT_FAMILIES } from "@/theme/typography";

export function BrowserDateTimePicker({ mode, value, onChange }: DateTimePickerProps): ReactNode {
  const { scheme, colors } = useTheme();
  const parts = { date: format(value, "yyyy-MM-dd"), time: format(value, "HH:mm") };

  function reportInput(input: HTMLInputElement): void {
    const newParts = { ...parts, [mode]: input.value };
    if (input.validity.valid) onChange(parseISO(`${newParts.date}T${newParts.time}`));
  }

  return (
    <input
      required
      type={mode}
      aria-label={mode === "date" ? "Pick a day" : "Pick a time"}
      min={mode === "date" ? "1900-01-01" : undefined}
      max={mode === "date" ? "2100-12-31" : undefined}
      defaultValue={parts[mode]}
      onChange={({ target }) => reportInput(target)}
      style={{
        padding: 14,
        border: 0,
        borderRadius: 16,
        font: `15px ${FONT_FAMILIES.regular}`,
        colorScheme: scheme,
        background: colors.inputBackground,
      }}
    />
  );
}
