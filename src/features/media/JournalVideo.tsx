import type { ReactNode } from "react";

import { useIsScreenVisible } from "@/features/app-lock/use-is-screen-visible";
import { useServices } from "@/services/services-context";
import type { VideoPlayerProps } from "@/services/video-player";

/** A player that is released while its screen is covered, where it would be heard and take a call's audio route. */
export function JournalVideo(props: VideoPlayerProps): ReactNode {
  const { VideoPlayer } = useServices();
  return useIsScreenVisible() && <VideoPlayer {...props} />;
}
