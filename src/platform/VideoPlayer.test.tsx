import { render, screen } from "@testing-library/react-native";
import { useVideoPlayer, VideoView } from "expo-video";

import { VideoPlayer } from "./VideoPlayer";

jest.mock("expo-video", () => ({ useVideoPlayer: jest.fn(), VideoView: "VideoView" }));

function renderPlayer(onError = jest.fn()) {
  const player = { play: jest.fn(), addListener: jest.fn(() => ({ remove: jest.fn() })) };
  jest.mocked(useVideoPlayer).mockImplementation((_uri, setUpPlayer) => {
    setUpPlayer(player);
    return player;
  });
  render(<VideoPlayer uri="file:///a.mov" onError={onError} />);
  return player;
}

it("offers no way to show the video outside the app", () => {
  renderPlayer();

  expect(screen.UNSAFE_getByType(VideoView).props).toMatchObject({
    player: { allowsExternalPlayback: false },
    fullscreenOptions: { enable: false },
    allowsPictureInPicture: false,
  });
});

it.each([
  ["error", 1],
  ["loading", 0],
])("reports the status %s as %d errors", (status, expectedCallCount) => {
  const onError = jest.fn();
  const [, handleStatusChange] = renderPlayer(onError).addListener.mock.lastCall;

  handleStatusChange({ status });

  expect(onError).toHaveBeenCalledTimes(expectedCallCount);
});
