/** For the viewer, the camera and marks on thumbnails. The same in both schemes. */
export const MEDIA_COLORS = {
  backdrop: "#0B0A0E",
  barBackground: "rgba(11, 10, 14, 0.92)",
  selectionTint: "rgba(33, 30, 41, 0.28)",
  inactiveDot: "rgba(255, 255, 255, 0.45)",
  recording: "#E5484D",
};
