import type { Maps } from "@/services/maps";

import { addPreviewOption } from "../controls/control-panel";
import { SampleTownMap } from "./SampleTownMap";

export function createSampleTownMaps(): Maps {
  const availability = addPreviewOption("Map", ["available", "Android without a key"]);
  return {
    get MapView() {
      return availability.getValue() === "available" ? SampleTownMap : null;
    },
    openPlace: async ({ name }) => console.info(`A phone opens "${name}" in its maps app here.`),
  };
}
