import type { Size } from "@/domain/image-size";

export const MAX_SCALE = 5;

/** Points and offsets are measured from the centre of the viewport. */
export interface Point {
  x: number;
  y: number;
}

export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Changes the scale, and keeps the content under `focalPoint` where it is. */
export function zoomAroundPoint(zoom: Zoom, requestedScale: number, focalPoint: Point): Zoom {
  "worklet";
  const scale = Math.min(MAX_SCALE, Math.max(1, requestedScale));
  const factor = scale / zoom.scale;
  return {
    scale,
    x: focalPoint.x - (focalPoint.x - zoom.x) * factor,
    y: focalPoint.y - (focalPoint.y - zoom.y) * factor,
  };
}

/** Limits the offset so that no edge of the content, which fits `viewport` at scale 1, moves inside the viewport. */
export function clampZoom({ scale, x, y }: Zoom, content: Size, viewport: Size): Zoom {
  "worklet";
  const fitScale = Math.min(
    viewport.width / Math.max(1, content.width),
    viewport.height / Math.max(1, content.height),
  );
  const maxX = Math.max(0, (content.width * fitScale * scale - viewport.width) / 2);
  const maxY = Math.max(0, (content.height * fitScale * scale - viewport.height) / 2);
  return { scale, x: Math.min(maxX, Math.max(-maxX, x)), y: Math.min(maxY, Math.max(-maxY, y)) };
}
