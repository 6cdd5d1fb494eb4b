import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Vibration } from "react-native";

import { handset } from "./handset";

jest.mock("expo-keep-awake", () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

it("repeats the vibration until stopped", () => {
  const stopVibration = handset.startVibration();
  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);

  stopVibration();
  expect(Vibration.cancel).toHaveBeenCalled();
});

it("keeps the screen awake under its own tag until released", () => {
  const releaseScreen = handset.keepScreenAwake();
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith("rescue-call");

  releaseScreen();
  expect(deactivateKeepAwake).toHaveBeenCalledWith("rescue-call");
});
