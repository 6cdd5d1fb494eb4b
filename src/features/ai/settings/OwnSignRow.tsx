import { type ReactNode, useState } from "react";

import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { useSettingMutation, useSettingQuery } from "@/db/hooks/use-setting";
import { OWN_ZODIAC_SETTING } from "@/domain/ai/settings";
import { formatZodiacSign } from "@/domain/zodiac";

import { SignPicker } from "../SignPicker";

export function OwnSignRow(): ReactNode {
  const { data: ownSign = null } = useSettingQuery(OWN_ZODIAC_SETTING);
  const mutation = useSettingMutation(OWN_ZODIAC_SETTING);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <ListRow
        icon="planet-outline"
        title="Your sign"
        subtitle={ownSign ? formatZodiacSign(ownSign) : "For astro compatibility"}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Your sign" onClose={closeSheet}>
          <SignPicker value={ownSign} onChange={(sign) => mutation.mutate(sign, { onSuccess: closeSheet })} />
        </Sheet>
      )}
    </>
  );
}
