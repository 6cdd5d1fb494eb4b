import { setImmediate as flushPromises } from "node:timers/promises";

import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import { createAudio } from "./audio";

jest.mock("expo-audio", () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  })),
}));

const getPlayer = (index = 0) => jest.mocked(createAudioPlayer).mock.results[index].value;
const getCurrentMode = () => jest.mocked(setAudioModeAsync).mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

it.each([
  ["music", { playsInSilentMode: false, allowsRecording: false, shouldRouteThroughEarpiece: false }],
  ["speaker", { playsInSilentMode: true, allowsRecording: false, shouldRouteThroughEarpiece: false }],
  ["earpiece", { playsInSilentMode: true, allowsRecording: true, shouldRouteThroughEarpiece: true }],
] as const)("sets the %s mode before playing", async (mode, expected) => {
  createAudio().playSound(1, { mode });
  expect(getPlayer().play).not.toHaveBeenCalled();
  await flushPromises();

  expect(getCurrentMode()).toMatchObject(expected);
  expect(getPlayer().play).toHaveBeenCalled();
});

it("releases the player and leaves the earpiece when stopped", async () => {
  const onEnd = jest.fn();

  createAudio().playSound(1, { mode: "earpiece", onEnd }).stop();
  await flushPromises();

  expect(getPlayer().play).not.toHaveBeenCalled();
  expect(getPlayer().release).toHaveBeenCalledTimes(1);
  expect(getCurrentMode()).toMatchObject({ allowsRecording: false, shouldRouteThroughEarpiece: false });
  expect(onEnd).not.toHaveBeenCalled();
});

it("ends a replaced sound, whose handle then cannot change the mode", async () => {
  const audio = createAudio();
  const onEnd = jest.fn();
  const music = audio.playSound(1, { mode: "music", onEnd });

  audio.playSound(2, { mode: "earpiece" });
  music.setMode("speaker");
  music.stop();
  await flushPromises();

  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(getCurrentMode()).toMatchObject({ shouldRouteThroughEarpiece: true });
});

it.each([
  [{ didJustFinish: true }, false, 1],
  [{ didJustFinish: true }, true, 0],
  [{ error: "Source error" }, true, 1],
])("on status %j with isLooping %s, calls onEnd %d times", async (status, isLooping, expectedCount) => {
  const onEnd = jest.fn();
  createAudio().playSound(1, { mode: "speaker", isLooping, onEnd });

  getPlayer().addListener.mock.lastCall[1](status);
  await flushPromises();

  expect(onEnd).toHaveBeenCalledTimes(expectedCount);
});

it("still plays when the system refuses the mode", async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error("Session is busy"));

  createAudio().playSound(1, { mode: "speaker" });
  await flushPromises();

  expect(getPlayer().play).toHaveBeenCalled();
});
