import { trigger } from "react-native-haptic-feedback";

import { playHaptic } from "./haptics";

jest.mock("react-native-haptic-feedback", () => ({
  HapticFeedbackTypes: { impactLight: "impactLight" },
  trigger: jest.fn(),
}));

it("plays a light impact with the default options, which respect the system's haptics setting", () => {
  playHaptic("impact");

  expect(trigger).toHaveBeenCalledWith("impactLight");
});
