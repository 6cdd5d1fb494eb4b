import type { Gradient } from "./colors";

export const VAULT_GRADIENT: Gradient = ["#B3A2E4", "#58449C"];
