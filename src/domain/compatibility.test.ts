import fc from "fast-check";

import { calculateCompatibility } from "./compatibility";

it.each([
  [
    "weighs each score",
    [
      { score: 8, weight: 2 },
      { score: 5, weight: 1 },
    ],
    70,
  ],
  [
    "rounds a half up",
    [
      { score: 6, weight: 3 },
      { score: 5, weight: 1 },
    ],
    58,
  ],
  ["counts a score of 0 as a rating", [{ score: 0, weight: 5 }], 0],
  ["is null without ratings", [], null],
])("%s", (_title, ratings, expectedPercentage) => {
  expect(calculateCompatibility(ratings)).toBe(expectedPercentage);
});

it("lies between the lowest and the highest score", () => {
  const rating = fc.record({
    score: fc.integer({ min: 0, max: 10 }),
    weight: fc.integer({ min: 1, max: 5 }),
  });

  fc.assert(
    fc.property(fc.array(rating, { minLength: 1 }), (ratings) => {
      const percentages = ratings.map(({ score }) => score * 10);
      expect(calculateCompatibility(ratings)).toBeGreaterThanOrEqual(Math.min(...percentages));
      expect(calculateCompatibility(ratings)).toBeLessThanOrEqual(Math.max(...percentages));
    }),
    { seed: 1 },
  );
});
