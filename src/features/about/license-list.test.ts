import { dependencies } from "../../../package.json";
import { loadLicenseList } from "./license-list";

const { packages, texts } = loadLicenseList();

it("covers every dependency in package.json (update it with scripts/build-license-list.ts)", () => {
  const listedNames = new Set(packages.map(({ name }) => name));
  const missingNames = Object.keys(dependencies).filter(
    (name) => !name.startsWith("@fondly/") && !listedNames.has(name),
  );
  expect(missingNames).toEqual([]);
});

it("has a license and its text for every package", () => {
  expect(packages.filter(({ license, textIndex }) => !license || !texts[textIndex])).toEqual([]);
});
