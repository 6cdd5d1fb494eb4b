import { router } from "expo-router";
import type { ReactNode } from "react";

import { ListRow } from "@/components/ListRow";
import { useSettingQuery } from "@/db/hooks/use-setting";
import { HOME_ADDRESS_SETTING } from "@/domain/address";

export function HomeAddressRow(): ReactNode {
  const { data: home } = useSettingQuery(HOME_ADDRESS_SETTING);
  return (
    <ListRow
      icon="home-outline"
      title="Home address"
      subtitle={home?.address || "See how far each drive is"}
      onPress={() => router.push("/settings/home-address")}
    />
  );
}
