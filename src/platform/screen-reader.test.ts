import { AccessibilityInfo } from "react-native";

import { observeScreenReader } from "./screen-reader";

it("reports the initial state and later changes", async () => {
  const initialState = Promise.resolve(true);
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockReturnValue(initialState);
  const listener = jest.fn();
  observeScreenReader().subscribe(listener);
  await initialState;

  const [[eventName, emitChange]] = jest.mocked(AccessibilityInfo.addEventListener).mock.calls;
  emitChange(false);

  expect(eventName).toBe("screenReaderChanged");
  expect(listener.mock.calls).toEqual([[true], [false]]);
});
