import { BRAND_GRADIENT, type Gradient } from "./colors";

const INACTIVE_GRADIENT: Gradient = ["#C4BFD0", "#8E879F", "#655E77"];

export const SYNC_GRADIENTS = {
  synced: ["#B5E0B8", "#5FAE8E", "#3F8A94"],
  pending: BRAND_GRADIENT,
  blocked: INACTIVE_GRADIENT,
  "signed-out": INACTIVE_GRADIENT,
} as const satisfies Record<string, Gradient>;
