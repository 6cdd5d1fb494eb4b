import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { SectionHeader } from "@/components/SectionHeader";

import { MissingOriginalsCard } from "./MissingOriginalsCard";

const TITLE = "The journal on this device";

const OPTIONS = [
  { keepsJournal: true, icon: "phone-portrait-outline", title: "Keep it", subtitle: "Carry on as a guest" },
  { keepsJournal: false, icon: "trash-outline", title: "Remove it", subtitle: "Photos and Vault included" },
] as const;

interface LocalCopyChoiceProps {
  keepsJournal: boolean;
  isDisabled: boolean;
  onChange(keepsJournal: boolean): void;
}

export function LocalCopyChoice({ keepsJournal, isDisabled, onChange }: LocalCopyChoiceProps): ReactNode {
  return (
    <>
      <SectionHeader title={TITLE} />
      <ListCard>
        <View role="radiogroup" aria-label={TITLE}>
          {OPTIONS.map(({ keepsJournal: optionValue, ...rowProps }) => (
            <ListRow
              key={rowProps.title}
              {...rowProps}
              role="radio"
              aria-checked={optionValue === keepsJournal}
              trailing={
                optionValue === keepsJournal ? (
                  <Icon name="checkmark-circle" size={24} />
                ) : (
                  <Icon name="ellipse-outline" size={24} color="textSecondary" />
                )
              }
              onPress={isDisabled ? undefined : () => onChange(optionValue)}
            />
          ))}
        </View>
      </ListCard>
      {keepsJournal && <MissingOriginalsCard />}
    </>
  );
}
