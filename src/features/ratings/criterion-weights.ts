const WEIGHT_DESCRIPTIONS = ["Nice to have", "Matters a little", "Matters", "Matters a lot", "Essential"];

export const WEIGHT_OPTIONS = WEIGHT_DESCRIPTIONS.map((_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

export function formatWeight(weight: number): string {
  return `Weight ${weight} · ${WEIGHT_DESCRIPTIONS[weight - 1]}`;
}
