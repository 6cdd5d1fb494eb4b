import { type ReactNode, useState } from "react";

import { ListRow } from "@/components/ListRow";
import { OptionSheet } from "@/components/OptionSheet";
import type { Option } from "@/components/SegmentedControl";
import { useSettingMutation, useSettingQuery } from "@/db/hooks/use-setting";
import { type Appearance, APPEARANCE_SETTING } from "@/domain/app-settings";

const OPTIONS: Option<Appearance>[] = [
  { value: "system", label: "Same as this device" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export function AppearanceRow(): ReactNode {
  const { data: appearance = APPEARANCE_SETTING.defaultValue } = useSettingQuery(APPEARANCE_SETTING);
  const mutation = useSettingMutation(APPEARANCE_SETTING);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="contrast-outline"
        title="Appearance"
        subtitle={OPTIONS.find(({ value }) => value === appearance)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Appearance"
          options={OPTIONS}
          value={appearance}
          onChange={mutation.mutate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
