import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { Chip } from "@/components/Chip";
import { useScreenPadding } from "@/components/use-screen-padding";

interface GridFilterProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** The row of chips above a `MediaGrid`. */
export function GridFilter<Value extends string | null>({
  label,
  options,
  value,
  onChange,
}: GridFilterProps<Value>): ReactNode {
  const padding = useScreenPadding();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0 }}
      contentContainerStyle={{ gap: 7, paddingHorizontal: padding.horizontal }}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}
