import { router } from "expo-router";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { SectionHeader } from "@/components/SectionHeader";
import { useOpenUrl } from "@/components/use-open-url";
import { formatBirthday, getBirthday } from "@/domain/birthday";
import { createEmailUrl, createInstagramUrl, createPhoneUrl } from "@/domain/contact";
import type { Profile } from "@/domain/profile";

export function DetailsSection({ profile, onShowMap }: { profile: Profile; onShowMap(): void }): ReactNode {
  const openUrl = useOpenUrl();
  const { whereWeMet, instagram, phone, email, address } = profile;
  const birthday = getBirthday(profile);
  const hasDetails = [birthday, whereWeMet, instagram, phone, email, address].some(Boolean);
  const openEditor = (): void => router.push(`/profiles/${profile.id}/edit`);

  return (
    <>
      <SectionHeader
        title="Details"
        action={{ label: "Edit", accessibilityLabel: "Edit details", onPress: openEditor }}
      />
      <ListCard>
        {!hasDetails && (
          <ListRow
            icon="add"
            title="Add details"
            subtitle="Birthday, contact, where you met"
            onPress={openEditor}
          />
        )}
        {birthday && <ListRow icon="gift-outline" title={formatBirthday(birthday)} subtitle="Birthday" />}
        {whereWeMet !== null && (
          <ListRow icon="sparkles-outline" title={whereWeMet} subtitle="Where we met" />
        )}
        {instagram !== null && (
          <ListRow
            icon="logo-instagram"
            title={`@${instagram}`}
            subtitle="Instagram"
            onPress={() => openUrl(createInstagramUrl(instagram))}
          />
        )}
        {phone !== null && (
          <ListRow
            icon="call-outline"
            title={phone}
            subtitle="Phone"
            onPress={() => openUrl(createPhoneUrl("tel", phone))}
          />
        )}
        {email !== null && (
          <ListRow
            icon="mail-outline"
            title={email}
            subtitle="Email"
            onPress={() => openUrl(createEmailUrl(email))}
          />
        )}
        {address !== null && (
          <ListRow icon="location-outline" title={address} subtitle="Address" onPress={onShowMap} />
        )}
      </ListCard>
    </>
  );
}
