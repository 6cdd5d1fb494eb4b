import type { ReactNode } from "react";

import { Chip, ChipGroup } from "./Chip";
import { Icon } from "./Icon";
import { ListCard } from "./ListCard";
import { ListRow } from "./ListRow";
import type { Option } from "./SegmentedControl";
import { Sheet } from "./Sheet";

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  onClose(): void;
}

const MAX_ROW_COUNT = 6;

/** Chooses one option and closes. A long list is shown as chips, so that it needs no scrolling. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  function selectOption(option: Option<Value>): void {
    onChange(option.value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {options.length > MAX_ROW_COUNT ? (
        <ChipGroup>
          {options.map((option) => (
            <Chip
              key={option.label}
              role="radio"
              label={option.label}
              isSelected={option.value === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </ChipGroup>
      ) : (
        <ListCard>
          {options.map((option) => (
            <ListRow
              key={option.label}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              trailing={option.value === value ? <Icon name="checkmark" /> : null}
              onPress={() => selectOption(option)}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
