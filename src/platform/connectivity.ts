import NetInfo from "@react-native-community/netinfo";

import { createObservable, type Observable } from "@/services/observable";

export function observeConnectivity(): Observable<boolean> {
  // By default NetInfo polls a Google URL on iOS. This must run before the first subscription.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const isOnline = createObservable(true);
  NetInfo.addEventListener(({ isConnected }) => isOnline.setValue(isConnected !== false));
  return isOnline;
}
