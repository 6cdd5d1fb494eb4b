import { useEffect } from "react";

import { useSettingQuery } from "@/db/hooks/use-setting";
import { IS_ONBOARDED_SETTING } from "@/domain/app-settings";
import { QUICK_ACTION_TITLE, QUICK_ACTION_TOKEN_SETTING } from "@/domain/quick-action";
import { useServices } from "@/services/services-context";

/** Keeps the app icon's quick action registered with its current token, on phones that have finished onboarding. */
export function useQuickActionRegistration(): void {
  const { device, quickAction } = useServices();
  const isOnboarded = useSettingQuery(IS_ONBOARDED_SETTING).data;
  const token = useSettingQuery(QUICK_ACTION_TOKEN_SETTING).data;

  useEffect(() => {
    if (device.isTablet || isOnboarded === undefined || token === undefined) return;
    // A launcher without shortcuts rejects. The set-up screen offers the same call.
    void Promise.allSettled([
      isOnboarded ? quickAction.register(QUICK_ACTION_TITLE, token) : quickAction.unregister(),
    ]);
  }, [device, isOnboarded, quickAction, token]);
}
