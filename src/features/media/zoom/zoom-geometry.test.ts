import { clampZoom, MAX_SCALE, NO_ZOOM, zoomAroundPoint } from "./zoom-geometry";

it("keeps the content under the focal point still", () => {
  expect(zoomAroundPoint({ scale: 2, x: 10, y: 0 }, 4, { x: 50, y: -20 })).toEqual({
    scale: 4,
    x: -30,
    y: 20,
  });
});

it.each([
  [0.2, 1],
  [40, MAX_SCALE],
])("limits the scale %d to %d", (scale, expectedScale) => {
  expect(zoomAroundPoint(NO_ZOOM, scale, { x: 0, y: 0 }).scale).toBe(expectedScale);
});

it("stops a pan at the photo's edge, and centres an axis on which the photo still fits", () => {
  const zoom = clampZoom(
    { scale: 2, x: -900, y: 900 },
    { width: 4000, height: 3000 },
    { width: 400, height: 800 },
  );

  expect(zoom).toEqual({ scale: 2, x: -200, y: 0 });
});
