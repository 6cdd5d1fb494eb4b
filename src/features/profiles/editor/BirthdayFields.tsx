import type { ReactNode } from "react";
import { Controller, useFormState, useWatch } from "react-hook-form";
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { FieldError } from "@/components/FieldError";
import { FormTextField } from "@/components/FormTextField";
import { SelectField } from "@/components/SelectField";
import { countDaysInMonth } from "@/domain/birthday";
import type { BirthdayInput } from "@/domain/birthday-form";
import { formatMonth } from "@/domain/date-format";
import { formatZodiacSign, getZodiacSign, ZODIAC_SIGNS } from "@/domain/zodiac";
import { SPACING } from "@/theme/layout";
import { MAX_FONT_SCALE } from "@/theme/typography";

import type { ProfileFormControl } from "./profile-form-control";

const UNKNOWN_OPTION = { value: null, label: "Don't know" };
const MONTH_OPTIONS = [
  ...Array.from({ length: 12 }, (_, index) => ({ value: index + 1, label: formatMonth(index + 1) })),
  UNKNOWN_OPTION,
];
const ZODIAC_OPTIONS = [
  ...ZODIAC_SIGNS.map((sign) => ({ value: sign, label: formatZodiacSign(sign) })),
  UNKNOWN_OPTION,
];

function getHint({ month, day: dayText }: BirthdayInput): string {
  if (month === null) return "Don't know it? Their sign or age will do.";
  const day = Number(dayText);
  const isValidDay = day >= 1 && day <= countDaysInMonth(month, null);
  return isValidDay
    ? `Their sign is ${formatZodiacSign(getZodiacSign({ month, day }))}.`
    : "The year is optional.";
}

/** Each basis is the field's padding plus the width of its longest text. */
function getFieldStyles(fontScale: number): Record<"select" | "day" | "number", ViewStyle> {
  const textScale = Math.min(fontScale, MAX_FONT_SCALE);
  return {
    select: { flexGrow: 3, flexBasis: 54 + 82 * textScale },
    day: { flexGrow: 1, flexBasis: 40 + 20 * textScale },
    number: { flexGrow: 1, flexBasis: 40 + 40 * textScale },
  };
}

export function BirthdayFields({ control }: { control: ProfileFormControl }): ReactNode {
  const birthday = useWatch({ control, name: "birthday" });
  const errors = useFormState({ control, name: "birthday" }).errors.birthday;
  // Emptying the day and year does not validate the month again.
  const monthError = birthday.day || birthday.year ? errors?.month : undefined;
  const numberFieldProps = { control, keyboardType: "number-pad", isErrorMessageHidden: true } as const;
  const fieldStyles = getFieldStyles(useWindowDimensions().fontScale);

  return (
    <Card title="Birthday">
      <View style={styles.row}>
        <Controller
          control={control}
          name="birthday.month"
          rules={{ deps: ["birthday.day", "birthday.year"] }}
          render={({ field }) => (
            <SelectField
              label="Month"
              isInvalid={!!monthError}
              options={MONTH_OPTIONS}
              value={field.value}
              onChange={field.onChange}
              style={fieldStyles.select}
            />
          )}
        />
        <FormTextField {...numberFieldProps} name="birthday.day" label="Day" style={fieldStyles.day} />
        <FormTextField {...numberFieldProps} name="birthday.year" label="Year" style={fieldStyles.number} />
      </View>
      <FieldError message={monthError?.message ?? errors?.day?.message ?? errors?.year?.message} />
      <AppText variant="caption">{getHint(birthday)}</AppText>
      {(birthday.month === null || birthday.year.trim() === "") && (
        <>
          <View style={styles.row}>
            {birthday.month === null && (
              <Controller
                control={control}
                name="birthday.zodiac"
                render={({ field }) => (
                  <SelectField
                    label="Sign"
                    options={ZODIAC_OPTIONS}
                    value={field.value}
                    onChange={field.onChange}
                    style={fieldStyles.select}
                  />
                )}
              />
            )}
            <FormTextField {...numberFieldProps} name="birthday.age" label="Age" style={fieldStyles.number} />
          </View>
          <FieldError message={errors?.age?.message} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
