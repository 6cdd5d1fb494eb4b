import { type ReactNode, useState } from "react";

import { Button } from "@/components/Button";
import { Chip, ChipGroup } from "@/components/Chip";
import type { Option } from "@/components/SegmentedControl";
import { Sheet } from "@/components/Sheet";

interface MultipleChoiceChipProps<Value> {
  title: string;
  options: Option<Value>[];
  values: Value[];
  onChange(values: Value[]): void;
}

/** A filter chip that opens a sheet of options, and names the chosen ones. */
export function MultipleChoiceChip<Value>({
  title,
  options,
  values,
  onChange,
}: MultipleChoiceChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const firstLabel = options.find(({ value }) => values.includes(value))?.label ?? title;
  const closeSheet = (): void => setIsOpen(false);

  function toggleValue(value: Value): void {
    onChange(
      values.includes(value) ? values.filter((otherValue) => otherValue !== value) : [...values, value],
    );
  }

  return (
    <>
      <Chip
        label={values.length > 1 ? `${firstLabel} +${values.length - 1}` : firstLabel}
        isSelected={values.length > 0}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={closeSheet} footer={<Button label="Done" onPress={closeSheet} />}>
          <ChipGroup>
            <Chip label="Any" isSelected={values.length === 0} onPress={() => onChange([])} />
            {options.map(({ value, label }) => (
              <Chip
                key={label}
                role="checkbox"
                label={label}
                isSelected={values.includes(value)}
                onPress={() => toggleValue(value)}
              />
            ))}
          </ChipGroup>
        </Sheet>
      )}
    </>
  );
}
