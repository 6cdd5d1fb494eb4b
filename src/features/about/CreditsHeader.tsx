import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GlossyCircle } from "@/components/GlossyCircle";
import { Icon } from "@/components/Icon";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { SectionHeader } from "@/components/SectionHeader";
import { useOpenUrl } from "@/components/use-open-url";
import { formatCount } from "@/domain/text-format";
import { useServices } from "@/services/services-context";
import { SPACING } from "@/theme/layout";

import { CREDIT_SECTIONS } from "./credits";

export function CreditsHeader({ packageCount }: { packageCount: number }): ReactNode {
  const { device } = useServices();
  const openUrl = useOpenUrl();
  return (
    <View style={styles.header}>
      <ListCard>
        <ListRow
          leading={<GlossyCircle size={40} icon="heart" />}
          title="Fondly"
          subtitle={`Version ${device.appVersion}`}
        />
      </ListCard>
      {CREDIT_SECTIONS.map(({ title, credits }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <ListCard>
            {credits.map(({ url, ...credit }) =>
              url ? (
                <ListRow
                  key={credit.title}
                  {...credit}
                  role="link"
                  trailing={<Icon name="open-outline" size={16} color="textSecondary" />}
                  onPress={() => openUrl(url)}
                />
              ) : (
                <ListRow key={credit.title} {...credit} />
              ),
            )}
          </ListCard>
        </Fragment>
      ))}
      <SectionHeader title="Open source" detail={formatCount(packageCount, "library", "libraries")} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
