import { GolosText_400Regular } from "@expo-google-fonts/golos-text/400Regular";
import { GolosText_500Medium } from "@expo-google-fonts/golos-text/500Medium";
import { GolosText_600SemiBold } from "@expo-google-fonts/golos-text/600SemiBold";
import { GolosText_700Bold } from "@expo-google-fonts/golos-text/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";

const FONTS = {
  GolosText_400Regular,
  GolosText_500Medium,
  GolosText_600SemiBold,
  GolosText_700Bold,
  ...Ionicons.font,
  ...MaterialCommunityIcons.font,
};

/** Returns true once loading has ended. After a failure the journal still opens, in the system font. */
export function useAppFonts(): boolean {
  const [areFontsLoaded, error] = useFonts(FONTS);
  return areFontsLoaded || error !== null;
}
