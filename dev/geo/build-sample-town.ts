// Usage: npx tsx dev/geo/build-sample-town.ts
import { writeFileSync } from "node:fs";
import path from "node:path";

import { encodeTownPlan } from "./encode-town-plan";
import { SAMPLE_TOWN } from "./sample-town";

const outputPath = path.join(__dirname, "sample-town.osm.pbf");
writeFileSync(outputPath, encodeTownPlan(SAMPLE_TOWN));
console.log(`Wrote ${outputPath}`);
