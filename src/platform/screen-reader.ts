import { AccessibilityInfo } from "react-native";

import { createObservable, type Observable } from "@/services/observable";

export function observeScreenReader(): Observable<boolean> {
  const isEnabled = createObservable(false);
  void AccessibilityInfo.isScreenReaderEnabled().then(isEnabled.setValue);
  AccessibilityInfo.addEventListener("screenReaderChanged", isEnabled.setValue);
  return isEnabled;
}
