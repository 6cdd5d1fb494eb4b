import { router } from "expo-router";
import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SectionHeader } from "@/components/SectionHeader";
import { AccountRow } from "@/features/account/AccountRow";
import { MediaBackupRow } from "@/features/account/MediaBackupRow";
import { AiSettingsRow } from "@/features/ai/AiSettingsRow";
import { AppLockRows } from "@/features/app-lock/AppLockRows";
import { HomeAddressRow } from "@/features/places/HomeAddressRow";
import { useCriteriaQuery } from "@/features/ratings/use-criteria-query";
import { WrappedRow } from "@/features/wrapped/WrappedRow";
import { useServices } from "@/services/services-context";

import { AppearanceRow } from "./AppearanceRow";

const NAMED_CRITERION_COUNT = 3;

export function SettingsScreen(): ReactNode {
  const { device } = useServices();
  const criterionNames = useCriteriaQuery().data?.map(({ name }) => name) ?? [];
  const criteriaSummary =
    criterionNames.slice(0, NAMED_CRITERION_COUNT).join(", ") +
    (criterionNames.length > NAMED_CRITERION_COUNT ? "…" : "");

  return (
    <ScreenContainer header={<ScreenHeader navigation="back" overline="Fondly" title="Settings" />}>
      <ListCard>
        <AccountRow />
        <MediaBackupRow />
      </ListCard>

      <SectionHeader title="Journal" />
      <ListCard>
        <HomeAddressRow />
        <ListRow
          icon="options-outline"
          title="Rating criteria"
          subtitle={criteriaSummary || "Choose what matters to you"}
          onPress={() => router.push("/settings/criteria")}
        />
        <WrappedRow />
        <AiSettingsRow />
        <AppearanceRow />
      </ListCard>

      <SectionHeader title="Privacy" />
      <ListCard>
        <AppLockRows />
        <ListRow
          icon="shield-checkmark-outline"
          title="Vault"
          subtitle="Your private photos and videos"
          onPress={() => router.push("/vault")}
        />
        <ListRow
          icon="eye-off-outline"
          title="Your privacy"
          subtitle="What leaves this device, and when"
          onPress={() => router.push("/settings/privacy")}
        />
      </ListCard>

      <SectionHeader title="Your data" />
      <ListCard>
        <ListRow
          icon="download-outline"
          title="Export and restore"
          subtitle="Everything, in one file"
          onPress={() => router.push("/settings/export")}
        />
        <ListRow
          icon="arrow-undo-outline"
          title="Recently deleted"
          subtitle="Profiles are kept for 30 days"
          onPress={() => router.push("/settings/recently-deleted")}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          title="Delete all data"
          subtitle="Erase your journal for good"
          onPress={() => router.push("/settings/delete-data")}
        />
      </ListCard>

      <SectionHeader title="About" />
      <ListCard>
        <ListRow
          icon="document-text-outline"
          title="Licenses and credits"
          onPress={() => router.push("/settings/licenses")}
        />
      </ListCard>
      <AppText variant="caption" align="center">
        Fondly {device.appVersion}
      </AppText>
    </ScreenContainer>
  );
}
