import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { RecyclingList } from "@/components/RecyclingList";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Sheet } from "@/components/Sheet";
import { useScreenPadding } from "@/components/use-screen-padding";
import { SPACING } from "@/theme/layout";

import { CreditsHeader } from "./CreditsHeader";
import { loadLicenseList, type PackageLicense } from "./license-list";

export function LicensesScreen(): ReactNode {
  const padding = useScreenPadding();
  const { packages, texts } = loadLicenseList();
  const [selectedPackage, setSelectedPackage] = useState<PackageLicense | null>(null);

  return (
    <ScreenContainer
      isScrollable={false}
      header={<ScreenHeader navigation="back" overline="Settings" title="Licenses and credits" />}
    >
      <RecyclingList
        data={packages}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={<CreditsHeader packageCount={packages.length} />}
        renderItem={({ item }) => (
          <View style={{ paddingVertical: SPACING.xs }}>
            <ListCard>
              <ListRow title={item.name} subtitle={item.license} onPress={() => setSelectedPackage(item)} />
            </ListCard>
          </View>
        )}
        contentContainerStyle={{ paddingHorizontal: padding.horizontal, paddingBottom: padding.bottom }}
      />
      {selectedPackage && (
        <Sheet title={selectedPackage.name} onClose={() => setSelectedPackage(null)}>
          <Card title={selectedPackage.license}>
            <AppText weight="medium">{selectedPackage.copyright}</AppText>
            <AppText variant="caption">{texts[selectedPackage.textIndex]}</AppText>
          </Card>
        </Sheet>
      )}
    </ScreenContainer>
  );
}
