import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { ListCard } from "@/components/ListCard";
import { Sheet } from "@/components/Sheet";
import { updateCallChoices } from "@/db/call-choices";
import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import { RINGTONE_NAMES, RINGTONES } from "@/domain/call-choices";

import { RINGTONE_SOURCES } from "../call-sounds";
import type { ChoiceSheetProps } from "./choice-sheet-props";
import { SoundOption } from "./SoundRow";

export function RingtoneSheet({ choices, onClose }: ChoiceSheetProps): ReactNode {
  const { mutate: updateChoices } = useDatabaseMutation(updateCallChoices);
  return (
    <Sheet title="Ringtone" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <ListCard>
        {RINGTONES.map((ringtone) => (
          <SoundOption
            key={ringtone}
            title={RINGTONE_NAMES[ringtone]}
            source={RINGTONE_SOURCES[ringtone]}
            isSelected={ringtone === choices.ringtone}
            onPress={() => updateChoices({ ringtone })}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
