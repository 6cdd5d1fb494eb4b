import { type ReactNode, useEffect } from "react";
import { useColorScheme } from "react-native";

import { useSettingQuery } from "@/db/hooks/use-setting";
import { APPEARANCE_SETTING } from "@/domain/app-settings";
import { useServices } from "@/services/services-context";
import { ColorSchemeContext } from "@/theme/theme-context";

export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { device } = useServices();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const { data: appearance = "system", isPending } = useSettingQuery(APPEARANCE_SETTING);

  useEffect(() => device.setAppearance(appearance), [appearance, device]);

  if (isPending) return null;
  return (
    <ColorSchemeContext value={appearance === "system" ? systemScheme : appearance}>
      {children}
    </ColorSchemeContext>
  );
}
