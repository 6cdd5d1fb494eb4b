import { type ReactNode, useState } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { AppText } from "./AppText";
import { FieldButton } from "./FieldButton";
import { OptionSheet } from "./OptionSheet";
import type { Option } from "./SegmentedControl";

interface SelectFieldProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  /** Null shows the placeholder. */
  value: Value;
  onChange(value: Value): void;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SelectField<Value>({
  label,
  options,
  value,
  onChange,
  isInvalid,
  style,
}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = value === null ? undefined : options.find((option) => option.value === value);
  return (
    <View style={[{ gap: 6 }, style]}>
      <AppText aria-hidden variant="caption" weight="medium">
        {label}
      </AppText>
      <FieldButton
        label={label}
        value={selectedOption?.label ?? null}
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
