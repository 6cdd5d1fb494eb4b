import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { IconButton } from "@/components/IconButton";
import { MenuSheet } from "@/components/MenuSheet";
import { MissingRecordScreen } from "@/components/MissingRecordScreen";
import type { ProfileOverview } from "@/db/profile-overview";
import type { Flag } from "@/domain/flag";
import { AstroCompatibilityButton } from "@/features/ai/AstroCompatibilityButton";
import { AstroSheet } from "@/features/ai/AstroSheet";
import { DateIdeasButton } from "@/features/ai/DateIdeasButton";
import { DateIdeasSheet } from "@/features/ai/DateIdeasSheet";
import { MapSheet } from "@/features/places/MapSheet";
import { FlagSheet } from "@/features/ratings/FlagSheet";
import { FlagsSection } from "@/features/ratings/FlagsSection";
import { RatingsSection } from "@/features/ratings/RatingsSection";
import { ScoresSheet } from "@/features/ratings/ScoresSheet";
import { useIsTwoPane } from "@/theme/layout";

import { useProfileOverviewQuery } from "../use-profile-overview-query";
import { DetailsSection } from "./DetailsSection";
import { OneColumnProfile, type ProfileSection } from "./OneColumnProfile";
import type { ProfileLayoutProps } from "./profile-layout-props";
import { TwoColumnProfile } from "./TwoColumnProfile";
import { useProfileMenuItems } from "./use-profile-menu-items";

type OpenSheet = { type: "menu" | "scores" | "map" | "astro" | "date-ideas" } | { type: "flag"; flag?: Flag };

export function ProfileScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProfileOverviewQuery(id);
  return query.data ? (
    <LoadedProfile overview={query.data} />
  ) : (
    <MissingRecordScreen recordType="profile" query={query} />
  );
}

function LoadedProfile({ overview }: { overview: ProfileOverview }): ReactNode {
  const { profile } = overview;
  const isTwoPane = useIsTwoPane();
  const menuItems = useProfileMenuItems(profile);
  const [section, setSection] = useState<ProfileSection>("about");
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const layoutProps: ProfileLayoutProps = {
    overview,
    menuButton: (
      <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setOpenSheet({ type: "menu" })} />
    ),
    ratingsSection: (
      <RatingsSection scores={overview.scores} onEdit={() => setOpenSheet({ type: "scores" })} />
    ),
    flagsSection: (
      <FlagsSection
        flags={overview.flags}
        onAdd={() => setOpenSheet({ type: "flag" })}
        onEdit={(flag) => setOpenSheet({ type: "flag", flag })}
      />
    ),
    detailsSection: <DetailsSection profile={profile} onShowMap={() => setOpenSheet({ type: "map" })} />,
    astroButton: <AstroCompatibilityButton onPress={() => setOpenSheet({ type: "astro" })} />,
    dateIdeasButton: <DateIdeasButton onPress={() => setOpenSheet({ type: "date-ideas" })} />,
  };

  return (
    <>
      {isTwoPane ? (
        <TwoColumnProfile {...layoutProps} />
      ) : (
        <OneColumnProfile {...layoutProps} section={section} onChangeSection={setSection} />
      )}
      {openSheet?.type === "menu" && (
        <MenuSheet title={profile.name} items={menuItems} onClose={closeSheet} />
      )}
      {openSheet?.type === "scores" && <ScoresSheet profileId={profile.id} onClose={closeSheet} />}
      {openSheet?.type === "flag" && (
        <FlagSheet profileId={profile.id} flag={openSheet.flag} onClose={closeSheet} />
      )}
      {openSheet?.type === "map" && profile.address !== null && (
        <MapSheet
          title={`Where ${profile.name} lives`}
          place={{ name: profile.address, address: profile.address, lat: profile.lat, lng: profile.lng }}
          onClose={closeSheet}
        />
      )}
      {openSheet?.type === "astro" && <AstroSheet profile={profile} onClose={closeSheet} />}
      {openSheet?.type === "date-ideas" && <DateIdeasSheet profileId={profile.id} onClose={closeSheet} />}
    </>
  );
}
