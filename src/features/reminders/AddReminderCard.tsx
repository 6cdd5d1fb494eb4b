import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";

export function AddReminderCard({ message, onAdd }: { message: string; onAdd(): void }): ReactNode {
  return (
    <Card>
      <AppText color="textSecondary">{message}</AppText>
      <Button variant="secondary" icon="notifications-outline" label="Add a reminder" onPress={onAdd} />
    </Card>
  );
}
