/** Fills its parent and plays from the moment it is mounted, with the system's controls. */
export interface VideoPlayerProps {
  uri: string;
  onError(): void;
}
