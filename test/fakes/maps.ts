import { createElement } from "react";

import type { Maps } from "@/services/maps";

export function createFakeMaps(): Maps {
  return {
    MapView: (props) => createElement("MapView", { ...props, testID: "map" }),
    openPlace: jest.fn(async () => {}),
  };
}
