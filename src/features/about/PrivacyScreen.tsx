import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { EmptyState } from "@/components/EmptyState";
import { GlossyCircle } from "@/components/GlossyCircle";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SectionHeader } from "@/components/SectionHeader";
import { SPACING } from "@/theme/layout";

import { PRIVACY_SECTIONS } from "./privacy-topics";

export function PrivacyScreen(): ReactNode {
  return (
    <ScreenContainer header={<ScreenHeader navigation="back" overline="Settings" title="Your privacy" />}>
      <EmptyState
        title="Your journal is yours"
        message="No ads, no tracking, and no one you write about is ever told. Without an account, nothing goes to Fondly's server. Here is what can leave this device."
        illustration={
          <View style={styles.illustration}>
            <GlossyCircle size={56} icon="lock-closed" />
          </View>
        }
      />
      {PRIVACY_SECTIONS.map((section) => (
        <Fragment key={section.title}>
          <SectionHeader title={section.title} />
          <ListCard>
            {section.topics.map(({ icon, title, recipient, text }) => (
              <View key={title} accessible>
                <ListRow icon={icon} title={title} subtitle={recipient} />
                <AppText style={styles.text}>{text}</AppText>
              </View>
            ))}
          </ListCard>
        </Fragment>
      ))}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: "center", marginBottom: SPACING.xs },
  text: { paddingBottom: SPACING.lg },
});
