import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";

import { StepIntroduction } from "../StepIntroduction";
import type { SyncSummary } from "./sync-summary";

export function GuestContent({ summary }: { summary: SyncSummary }): ReactNode {
  return (
    <>
      <StepIntroduction icon="cloud" title={summary.title} message={summary.message} />
      <ListCard>
        <ListRow
          icon="cloud-done-outline"
          title="Always backed up"
          subtitle="A lost phone isn't a lost journal"
        />
        <ListRow
          icon="tablet-landscape-outline"
          title="On all your devices"
          subtitle="Write on one, read on another"
        />
        <ListRow
          icon="lock-closed-outline"
          title="For your eyes only"
          subtitle="Encrypted so even we can't read it"
        />
      </ListCard>
    </>
  );
}

export function GuestActions(): ReactNode {
  return (
    <ButtonRow>
      <Button label="Create account" onPress={() => router.push("/account/create")} />
      <Button variant="secondary" label="Sign in" onPress={() => router.push("/account/sign-in")} />
    </ButtonRow>
  );
}
