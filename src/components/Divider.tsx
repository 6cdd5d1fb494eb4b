import type { ReactNode } from "react";
import { View } from "react-native";

import { useTheme } from "@/theme/theme-context";

export function Divider({ isVertical = false }: { isVertical?: boolean }): ReactNode {
  const { colors } = useTheme();
  return <View style={[isVertical ? { width: 1 } : { height: 1 }, { backgroundColor: colors.divider }]} />;
}
