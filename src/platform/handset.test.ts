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
  handset.keepScreenAwake();
  const [[firstTag], [secondTag]] = jest.mocked(activateKeepAwakeAsync).mock.calls;
  expect(firstTag).not.toBe(secondTag);

  releaseScreen();
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([[firstTag]]);
});
