import type { TownList } from "@/domain/town-search";

/** Metro evaluates a module at its first `require`, so the list takes no time or memory until a search needs it. */
export function loadTownList(): TownList {
  return require("@assets/towns/towns.json");
}
