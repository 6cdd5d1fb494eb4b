import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ListCard } from "@/components/ListCard";
import { SectionHeader } from "@/components/SectionHeader";
import type { Flag } from "@/domain/flag";
import { useToday } from "@/services/use-today";

import { FlagRow } from "./FlagRow";

interface FlagsSectionProps {
  flags: Flag[];
  onAdd(): void;
  onEdit(flag: Flag): void;
}

export function FlagsSection({ flags, onAdd, onEdit }: FlagsSectionProps): ReactNode {
  const today = useToday();
  const hasFlags = flags.length > 0;
  return (
    <>
      <SectionHeader
        title="Flags"
        action={hasFlags ? { label: "Add", accessibilityLabel: "Add a flag", onPress: onAdd } : undefined}
      />
      {hasFlags ? (
        <ListCard>
          {flags.map((flag) => (
            <FlagRow key={flag.id} flag={flag} today={today} onEdit={() => onEdit(flag)} />
          ))}
        </ListCard>
      ) : (
        <Card>
          <AppText color="textSecondary">Note the good signs, and the ones that gave you pause.</AppText>
          <Button variant="secondary" icon="flag-outline" label="Add a flag" onPress={onAdd} />
        </Card>
      )}
    </>
  );
}
