import { AppState, type AppStateStatus } from "react-native";

import { createObservable, type Observable } from "@/services/observable";
import type { AppStatus } from "@/services/services";

function toAppStatus(state: AppStateStatus): AppStatus {
  return state === "inactive" || state === "background" ? state : "active";
}

export function observeAppStatus(): Observable<AppStatus> {
  const appStatus = createObservable(toAppStatus(AppState.currentState));
  AppState.addEventListener("change", (state) => appStatus.setValue(toAppStatus(state)));
  return appStatus;
}
