import { execFileSync } from "node:child_process";

import { dependencies } from "../package.json";

const EXPO_ROUTER_DEPENDENCIES = ["@react-native-masked-view/masked-view"];

it.each(["ios", "android"])("links no development library into the %s app", (platform) => {
  const output = execFileSync(
    "npx",
    ["expo-modules-autolinking", "react-native-config", "--platform", platform, "--json"],
    { encoding: "utf8" },
  );

  const linkedNames = Object.keys(JSON.parse(output).dependencies);

  expect(linkedNames.filter((name) => !(name in dependencies))).toEqual(EXPO_ROUTER_DEPENDENCIES);
});
