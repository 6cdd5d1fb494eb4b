import { router } from "expo-router";
import { Children, type ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { QueryFallback } from "@/components/QueryContent";
import { SectionHeader } from "@/components/SectionHeader";
import { Touchable } from "@/components/Touchable";
import { RADII, SPACING } from "@/theme/layout";
import { createThemedStyles, useTheme } from "@/theme/theme-context";

import { useProfileMediaQuery } from "./media-queries";
import { MediaTile } from "./MediaTile";
import { NoMediaState } from "./NoMediaState";
import { openViewer } from "./open-viewer";
import { useAddMedia } from "./use-add-media";

/** `maxItemCount` leaves one cell free: for "Add" in the grid, and for "Vault" in the strip. */
const LAYOUTS = { grid: { columnCount: 3, maxItemCount: 8 }, strip: { columnCount: 4, maxItemCount: 3 } };

interface ProfileMediaSectionProps {
  profileId: string;
  layout: keyof typeof LAYOUTS;
}

export function ProfileMediaSection({ profileId, layout }: ProfileMediaSectionProps): ReactNode {
  const query = useProfileMediaQuery(profileId);
  const addMedia = useAddMedia(profileId);
  if (!query.data) return <QueryFallback query={query} />;

  const { items, coverMediaId } = query.data;
  const { columnCount, maxItemCount } = LAYOUTS[layout];
  const isStrip = layout === "strip";
  // The strip sits directly under the cover, so it does not repeat it.
  const shownItems = items.filter(({ id }) => !isStrip || id !== coverMediaId).slice(0, maxItemCount);
  const openVault = (): void => router.push({ pathname: "/vault", params: { profileId } });

  return (
    <>
      {items.length > 0 && (
        <SectionHeader
          title="Photos and videos"
          action={{
            label: `See all ${items.length}`,
            accessibilityLabel: "See all media",
            onPress: () => router.push(`/profiles/${profileId}/media`),
          }}
        />
      )}
      {items.length === 0 && !isStrip ? (
        <NoMediaState addMedia={addMedia} />
      ) : (
        <TileRows columnCount={columnCount}>
          {shownItems.map((item) => (
            <MediaTile key={item.id} item={item} onPress={() => openViewer(item, { filter: "all" })} />
          ))}
          {(!isStrip || shownItems.length < maxItemCount) && (
            <ActionTile
              icon="add"
              label="Add"
              accessibilityLabel="Add photos or videos"
              isLoading={addMedia.isImporting}
              onPress={addMedia.openMenu}
            />
          )}
          {isStrip && <ActionTile icon="lock-closed-outline" label="Vault" onPress={openVault} />}
        </TileRows>
      )}
      {!isStrip && (
        <ListCard>
          <ListRow
            icon="lock-closed-outline"
            title="Vault"
            subtitle="Private photos and videos"
            onPress={openVault}
          />
        </ListCard>
      )}
      {addMedia.sheets}
    </>
  );
}

/** The cells add up to slightly under 100%, because rounding could otherwise wrap the last one of a row. */
function TileRows({ columnCount, children }: { columnCount: number; children: ReactNode }): ReactNode {
  return (
    <View style={useStyles().rows}>
      {Children.map(
        children,
        (tile) =>
          tile && <View style={{ width: `${99.9 / columnCount}%`, padding: SPACING.xs }}>{tile}</View>,
      )}
    </View>
  );
}

interface ActionTileProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  isLoading?: boolean;
  onPress(): void;
}

function ActionTile({
  icon,
  label,
  accessibilityLabel = label,
  isLoading,
  onPress,
}: ActionTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isLoading}
      onPress={onPress}
      style={useStyles().actionTile}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
      ) : (
        <Icon name={icon} size={24} />
      )}
      <AppText variant="caption" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rows: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xs },
  actionTile: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    borderRadius: RADII.photo,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
  },
}));
