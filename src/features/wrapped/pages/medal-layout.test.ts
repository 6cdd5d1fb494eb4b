import { calculateMedalSlots } from "./medal-layout";

const FIGURE_SIZE = 350;
const TOLERANCE = 0.001;

it("fits 1 to 36 medals inside the figure without overlap", () => {
  for (let count = 1; count <= 36; count++) {
    const slots = calculateMedalSlots(count, FIGURE_SIZE);
    const gaps = slots.flatMap((slot, index) => [
      FIGURE_SIZE / 2 - Math.hypot(slot.x, slot.y) - slot.size / 2,
      ...slots
        .slice(index + 1)
        .map(({ x, y, size }) => Math.hypot(slot.x - x, slot.y - y) - (slot.size + size) / 2),
    ]);

    expect(slots).toHaveLength(count);
    expect(Math.min(...gaps)).toBeGreaterThan(-TOLERANCE);
  }
});
