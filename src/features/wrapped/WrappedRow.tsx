import { router } from "expo-router";
import type { ReactNode } from "react";

import { ListRow } from "@/components/ListRow";
import { formatCount } from "@/domain/text-format";

import { usePastYearsQuery } from "./wrapped-queries";

export function WrappedRow(): ReactNode {
  const pastYearCount = usePastYearsQuery().data?.length ?? 0;
  return (
    <ListRow
      icon="gift-outline"
      title="Wrapped"
      subtitle={
        pastYearCount === 0
          ? "This year so far"
          : `This year so far, and ${formatCount(pastYearCount, "past year")}`
      }
      onPress={() => router.push("/settings/wrapped")}
    />
  );
}
