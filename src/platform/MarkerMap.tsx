import type { GeoCoordinates } from "@fondly/api-contract";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import MapView, { Marker } from "react-native-maps";

import { useTheme } from "@/theme/theme-context";

/** About 1.3 km from north to south. */
const SPAN_DEGREES = 0.012;

export function MarkerMap({ lat, lng }: GeoCoordinates): ReactNode {
  const { scheme, colors } = useTheme();
  const coordinate = { latitude: lat, longitude: lng };
  return (
    <MapView
      // The region, and on Android the colour scheme, are read only when the native view is created.
      key={`${lat},${lng},${scheme}`}
      initialRegion={{ ...coordinate, latitudeDelta: SPAN_DEGREES, longitudeDelta: SPAN_DEGREES }}
      userInterfaceStyle={scheme}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      style={StyleSheet.absoluteFill}
    >
      <Marker coordinate={coordinate} pinColor={colors.accent} />
    </MapView>
  );
}
