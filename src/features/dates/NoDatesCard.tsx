import { router } from "expo-router";
import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { Card } from "@/components/Card";
import type { DateStatus } from "@/domain/date-entry";

export function NoDatesCard({ profileId }: { profileId: string }): ReactNode {
  const openEditor = (status: DateStatus): void =>
    router.push({ pathname: "/dates/new", params: { profileId, status } });

  return (
    <Card>
      <AppText color="textSecondary">No dates yet. Plan the first one, or log one you already had.</AppText>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="calendar-outline"
          label="Plan a date"
          onPress={() => openEditor("planned")}
        />
        <Button
          variant="secondary"
          icon="heart-outline"
          label="Log a date"
          onPress={() => openEditor("done")}
        />
      </ButtonRow>
    </Card>
  );
}
