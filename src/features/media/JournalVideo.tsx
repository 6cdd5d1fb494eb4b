import { type ReactNode, use } from "react";

import { useIsCallScreenShown } from "@/components/call-screen-context";
import { IsAppLockedContext } from "@/features/app-lock/app-lock-context";
import { useServices } from "@/services/services-context";
import type { VideoPlayerProps } from "@/services/video-player";

/** A player that is released under the app lock and a Rescue Call, where it would be heard and take the audio route. */
export function JournalVideo(props: VideoPlayerProps): ReactNode {
  const { VideoPlayer } = useServices();
  const isAppLocked = use(IsAppLockedContext);
  const isCallScreenShown = useIsCallScreenShown();
  return isAppLocked || isCallScreenShown ? null : <VideoPlayer {...props} />;
}
