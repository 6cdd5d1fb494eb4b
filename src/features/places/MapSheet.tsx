import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { getCoordinates } from "@/domain/address";
import type { PlaceFields } from "@/domain/place";
import { useServices } from "@/services/services-context";
import { useObservable } from "@/services/use-observable";
import { RADII, SPACING } from "@/theme/layout";
import { createThemedStyles } from "@/theme/theme-context";

import { ADDRESS_DATA_CREDIT } from "./data-credits";

interface MapSheetProps {
  title: string;
  /** Passed to the maps app, so its name must not be a person's. */
  place: PlaceFields;
  onClose(): void;
}

const MAP_HEIGHT_FRACTION = 0.32;

/** Drawing a map sends its position to Apple or Google, so this sheet is the only place that mounts one. */
export function MapSheet({ title, place, onClose }: MapSheetProps): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { maps, isOnline } = useServices();
  const hasConnection = useObservable(isOnline);
  const coordinates = getCoordinates(place);
  const { mutate: openPlace } = useMutation({
    mutationFn: () => maps.openPlace(place),
    meta: { errorMessage: "This device has no maps app to open." },
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button icon="navigate-outline" label="Open in Maps" onPress={openPlace} />}
    >
      {coordinates && maps.MapView && (
        <View
          accessible
          role="img"
          aria-label={`Map of ${place.name}`}
          style={[styles.map, { height: height * MAP_HEIGHT_FRACTION }]}
        >
          <maps.MapView {...coordinates} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText selectable variant="subheading">
          {place.address || place.name}
        </AppText>
        {!coordinates && (
          <AppText color="textSecondary">
            This was saved as typed, so it has no pin. Maps can still search for it.
          </AppText>
        )}
        {!hasConnection && <AppText color="textSecondary">{"You're offline, so maps may not load."}</AppText>}
        {coordinates && <AppText variant="caption">{ADDRESS_DATA_CREDIT}</AppText>}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { borderRadius: RADII.photo, overflow: "hidden", backgroundColor: colors.inputBackground },
  texts: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
}));
