import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Sheet } from "@/components/Sheet";
import { useKeyRing } from "@/crypto/use-key-ring";
import type { VaultContents, VaultProfile } from "@/db/vault";
import { formatCount } from "@/domain/text-format";
import { GridFilter } from "@/features/media/GridFilter";
import { MediaGrid } from "@/features/media/MediaGrid";
import { getCropPosition } from "@/features/media/MediaTile";
import { SelectionHeader } from "@/features/media/SelectionHeader";
import { useMediaSelection } from "@/features/media/use-media-selection";
import { SPACING } from "@/theme/layout";

import { RecoveryCodeCard } from "./RecoveryCodeCard";
import { VaultActions } from "./VaultActions";
import { RECOVERY_CODE_EXPLANATION } from "./VaultIntroductionGate";
import { VaultThumbnail } from "./VaultThumbnail";
import { VaultViewer } from "./VaultViewer";

interface VaultBrowserProps {
  contents: VaultContents;
  initialProfileId: string | null;
  recoveryCode: string;
}

export function VaultBrowser({ contents, initialProfileId, recoveryCode }: VaultBrowserProps): ReactNode {
  const keyRing = useKeyRing();
  const [profileId, setProfileId] = useState(initialProfileId);
  const [openMediaId, setOpenMediaId] = useState<string | null>(null);
  const [isCodeShown, setIsCodeShown] = useState(false);

  const { profiles } = contents;
  const profile = profiles.find(({ id }) => id === profileId);
  const items = profile ? contents.items.filter((item) => item.profileId === profile.id) : contents.items;
  const selection = useMediaSelection(items);
  const hasItems = contents.items.length > 0;
  const profileOptions = [
    { value: null, label: "Everyone" },
    ...profiles.map(({ id, name }) => ({ value: id, label: name })),
  ];

  const header = selection.isSelecting ? (
    <SelectionHeader overline="Vault" selection={selection} />
  ) : (
    <ScreenHeader
      navigation="back"
      overline={hasItems ? formatCount(items.length, "item") : "Private media"}
      title="Vault"
    >
      {items.length > 0 && <Chip label="Select" onPress={selection.startSelecting} />}
      <IconButton icon="key-outline" label="Recovery code" onPress={() => setIsCodeShown(true)} />
    </ScreenHeader>
  );

  return (
    <>
      <View collapsable={false} aria-hidden={openMediaId !== null} style={{ flex: 1 }}>
        <ScreenContainer
          isScrollable={false}
          isFullWidth={hasItems}
          header={header}
          footer={
            selection.isSelecting && (
              <VaultActions items={selection.selectedItems} onFinished={selection.stopSelecting} />
            )
          }
        >
          {hasItems && (
            <GridFilter
              label="Profile"
              options={profileOptions}
              value={profile?.id ?? null}
              onChange={setProfileId}
            />
          )}
          <MediaGrid
            key={profile?.id}
            items={items}
            selection={selection}
            renderThumbnail={(item) => (
              <VaultThumbnail keyRing={keyRing} item={item} contentPosition={getCropPosition(item)} />
            )}
            onOpenItem={({ id }) => setOpenMediaId(id)}
            emptyState={<EmptyVault profile={profile} />}
          />
        </ScreenContainer>
      </View>
      {openMediaId !== null && (
        <VaultViewer
          keyRing={keyRing}
          items={items}
          profiles={profiles}
          initialId={openMediaId}
          onClose={() => setOpenMediaId(null)}
        />
      )}
      {isCodeShown && (
        <Sheet title="Keep this safe" onClose={() => setIsCodeShown(false)}>
          <AppText color="textSecondary" style={{ paddingHorizontal: SPACING.xs }}>
            {RECOVERY_CODE_EXPLANATION}
          </AppText>
          <RecoveryCodeCard recoveryCode={recoveryCode} />
        </Sheet>
      )}
    </>
  );
}

function EmptyVault({ profile }: { profile?: VaultProfile }): ReactNode {
  return (
    <EmptyState
      icon="lock-open-outline"
      title={profile ? `Nothing here for ${profile.name}` : "The Vault is empty"}
      message="Select a photo or video on a profile and tap Move to Vault. After that, it shows up only here."
    >
      {profile ? (
        <Button label="Choose photos" onPress={() => router.replace(`/profiles/${profile.id}/media`)} />
      ) : (
        <Button label="Go to Profiles" onPress={() => router.dismissTo("/")} />
      )}
    </EmptyState>
  );
}
