// Fails when a phone bundle does not build, or holds development or server code.
import assert from "node:assert/strict";

import { exportBundles } from "./export-bundles";

const FORBIDDEN_SOURCE = /^\/(dev|test|e2e|bench|scripts|server)\/|^\/src\/.*\.test\.|\/react-native-web\//;

for (const { platform, bytecodeByteCount, sourcePaths } of exportBundles()) {
  assert(
    sourcePaths.includes("/src/platform/native-services.ts"),
    `The ${platform} bundle lacks the native adapters`,
  );
  assert.deepEqual(
    sourcePaths.filter((sourcePath) => FORBIDDEN_SOURCE.test(sourcePath)),
    [],
  );
  console.log(
    `${platform}: ${sourcePaths.length} modules, ${(bytecodeByteCount / 1e6).toFixed(1)} MB of bytecode`,
  );
}
