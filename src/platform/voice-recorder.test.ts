import { AudioModule, setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";

import { voiceRecorder } from "./voice-recorder";

const mockRecorder = {
  uri: "file:///recording.m4a",
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  stop: jest.fn(),
  release: jest.fn(),
};

jest.mock("expo-audio", () => ({
  ...jest.requireActual("expo-audio/build/RecordingConstants"),
  setAudioModeAsync: jest.fn(),
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
}));

const listRecordingFlags = () =>
  jest.mocked(setAudioModeAsync).mock.calls.map(([mode]) => mode.allowsRecording);

beforeEach(() => jest.clearAllMocks());

it("records AAC with its platform's options", async () => {
  await voiceRecorder.startRecording();

  expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(
    expect.objectContaining({
      extension: ".m4a",
      outputFormat: Platform.OS === "android" ? "mpeg4" : "aac ",
    }),
  );
  expect(mockRecorder.record).toHaveBeenCalled();
});

it("returns the file and restores the audio mode when stopped", async () => {
  const recording = await voiceRecorder.startRecording();

  expect(await recording.stop()).toBe("file:///recording.m4a");
  expect(listRecordingFlags()).toEqual([true, false]);
});

it("releases the microphone when preparing fails", async () => {
  mockRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error("Microphone is busy"));

  await expect(voiceRecorder.startRecording()).rejects.toThrow("Microphone is busy");

  expect(mockRecorder.release).toHaveBeenCalled();
  expect(listRecordingFlags()).toEqual([true, false]);
});
