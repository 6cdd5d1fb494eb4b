/** A circle's offset from the figure's centre, and its diameter. */
export interface MedalSlot {
  x: number;
  y: number;
  size: number;
}

const MAX_COUNT_WITHOUT_CENTER = 5;
const MAX_COUNT_WITH_ONE_RING = 12;

/** Returns the smallest radius at which `count` circles of diameter 1 do not overlap. */
function getMinRadius(count: number): number {
  return count < 2 ? 0 : 0.5 / Math.sin(Math.PI / count);
}

function createRing(count: number, radius: number): MedalSlot[] {
  return Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * (index + 0.5)) / count;
    return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle), size: 1 };
  });
}

/** Splits `count` over the fewest rings that hold it, in proportion to their radii. Ring n holds up to 6n. */
function distributeOverRings(count: number): number[] {
  if (count <= MAX_COUNT_WITH_ONE_RING) return [count];
  const getCapacity = (ringCount: number): number => 3 * ringCount * (ringCount + 1);
  let ringCount = 2;
  // A ring may exceed its capacity by half, which only enlarges the centre.
  while (1.5 * getCapacity(ringCount) < count) ringCount++;
  const countWithin = (rings: number): number =>
    Math.round((count * getCapacity(rings)) / getCapacity(ringCount));
  return Array.from({ length: ringCount }, (_, index) => countWithin(index + 1) - countWithin(index));
}

function createUnitSlots(count: number): MedalSlot[] {
  if (count <= MAX_COUNT_WITHOUT_CENTER) return createRing(count, getMinRadius(count));
  const ringCounts = distributeOverRings(count - 1);
  const innerRadius = Math.max(1, ...ringCounts.map((ringCount, index) => getMinRadius(ringCount) - index));
  return [
    { x: 0, y: 0, size: 2 * innerRadius - 1 },
    ...ringCounts.flatMap((ringCount, index) => createRing(ringCount, innerRadius + index)),
  ];
}

/** Arranges `count` circles on concentric rings that fill a circle of diameter `figureSize`. */
export function calculateMedalSlots(count: number, figureSize: number): MedalSlot[] {
  const slots = createUnitSlots(count);
  const unit = figureSize / Math.max(...slots.map(({ x, y, size }) => 2 * Math.hypot(x, y) + size));
  return slots.map(({ x, y, size }) => ({ x: x * unit, y: y * unit, size: size * unit }));
}
