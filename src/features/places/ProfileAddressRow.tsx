import { type ReactNode, useState } from "react";

import { ListRow } from "@/components/ListRow";
import type { Profile } from "@/domain/profile";

import { MapSheet } from "./MapSheet";

export function ProfileAddressRow({ profile }: { profile: Profile }): ReactNode {
  const [isMapOpen, setIsMapOpen] = useState(false);
  const { name, address, lat, lng } = profile;
  if (!address) return null;

  return (
    <>
      <ListRow
        icon="location-outline"
        title={address}
        subtitle="Address"
        onPress={() => setIsMapOpen(true)}
      />
      {isMapOpen && (
        <MapSheet
          title={`Where ${name} lives`}
          place={{ name: address, address, lat, lng }}
          onClose={() => setIsMapOpen(false)}
        />
      )}
    </>
  );
}
