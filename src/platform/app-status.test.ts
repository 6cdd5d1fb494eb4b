import { AppState } from "react-native";

import { observeAppStatus } from "./app-status";

it.each([
  ["background", "background"],
  ["inactive", "inactive"],
  ["unknown", "active"],
])("reports the state %s as %s", (state, expectedStatus) => {
  const appStatus = observeAppStatus();
  const [, reportChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

  reportChange(state);

  expect(appStatus.getValue()).toBe(expectedStatus);
});
