import { router } from "expo-router";
import type { ReactNode } from "react";

import { Statistic } from "@/components/Statistic";
import { getCoordinates } from "@/domain/address";
import { formatDistance } from "@/domain/distance";
import type { Profile } from "@/domain/profile";
import { useRegionalFormats } from "@/services/use-regional-formats";

import { useDistanceQuery } from "./distance/use-distance-query";

export function DistanceStatistic({ profile }: { profile: Profile }): ReactNode {
  const { usesMiles } = useRegionalFormats();
  const { data } = useDistanceQuery(profile.id);
  const isProfileLocated = getCoordinates(profile) !== null;

  function openMissingAddress(): void {
    router.push(isProfileLocated ? "/settings/home-address" : `/profiles/${profile.id}/edit?focus=address`);
  }

  if (!isProfileLocated || data?.hasHome === false) {
    return <Statistic value="—" label="Set address" onPress={openMissingAddress} />;
  }
  if (!data?.distance) return <Statistic value="—" label="distance" />;
  return <Statistic {...formatDistance(data.distance, usesMiles)} />;
}
