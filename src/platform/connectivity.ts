import NetInfo from "@react-native-community/netinfo";

import { createObservable } from "@/services/observable";
import type { Services } from "@/services/services";

export function observeConnectivity(): Pick<Services, "isOnline" | "isMetered"> {
  // By default NetInfo polls a Google URL on iOS. This must run before the first subscription.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const isOnline = createObservable(true);
  const isMetered = createObservable(true);
  NetInfo.addEventListener(({ isConnected, details }) => {
    // Set first, because a listener of isOnline can start a transfer.
    isMetered.setValue(details?.isConnectionExpensive ?? true);
    isOnline.setValue(isConnected !== false);
  });
  return { isOnline, isMetered };
}
