import type { ReactNode } from "react";

import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { SectionHeader } from "@/components/SectionHeader";
import { QUICK_ACTION_TITLE } from "@/domain/quick-action";

export function CallTips(): ReactNode {
  return (
    <>
      <SectionHeader title="Good to know" />
      <ListCard>
        <ListRow
          icon="moon-outline"
          title="On silent? Use standby"
          subtitle="A locked phone rings with a notification, which silent mode mutes. The standby screen looks locked, and rings on time at your media volume."
        />
        <ListRow
          icon="eye-off-outline"
          title="Your journal stays hidden"
          subtitle="The call ends on a plain clock. Hold the lock button to come back."
        />
        <ListRow
          icon="flash-outline"
          title="Start it from the app icon"
          subtitle={`Touch and hold Fondly's icon, then choose “${QUICK_ACTION_TITLE}”.`}
        />
      </ListCard>
    </>
  );
}
