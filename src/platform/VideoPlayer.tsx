import { useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { type ReactNode, useEffect } from "react";

import type { VideoPlayerProps } from "@/services/video-player";

/** Native full screen, picture in picture and AirPlay are off: each would show the video outside the app lock. */
export function VideoPlayer({ uri, onError }: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.allowsExternalPlayback = false;
  });
  useEffect(() => {
    player.play();
  }, [player]);
  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "error") onError();
  });

  return (
    <VideoView
      player={player}
      nativeControls
      fullscreenOptions={{ enable: false }}
      allowsPictureInPicture={false}
      allowsVideoFrameAnalysis={false}
      // Android's default surface does not follow the pager's transforms.
      surfaceType="textureView"
      style={{ width: "100%", height: "100%" }}
    />
  );
}
