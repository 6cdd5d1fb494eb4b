// Usage: npx tsx scripts/build-license-list.ts
// Writes the licenses of package.json's dependencies and of every other package in the phone bundles.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { dependencies } from "../package.json";
import { exportBundles } from "./export-bundles";

const PROJECT_DIRECTORY = path.join(__dirname, "..");
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, "assets/licenses.json");

const PACKAGE_DIRECTORY = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;
const LICENSE_FILE_NAME = /^(licen[cs]e|notice)/i;
// The Open Font License has sentences that wrap at "Copyright Holder".
const COPYRIGHT_LINE = /^[ \t#]*Copyright:? (?!Holder)(?:\([cC]\)|©|\d|[A-Z]).*$/gm;
const MIT_TITLE_LINE = /^[# (]*(?:The )?MIT License.*$/gim;

interface Manifest {
  name: string;
  license?: string;
  author?: string | { name: string };
}

interface PackageLicense {
  name: string;
  license: string;
  copyright: string;
  /** Empty when the package has no license file. */
  text: string;
}

/** Separates the copyright lines and unwraps the paragraphs, so that packages can share one `text`. */
function readPackageLicense(directory: string): PackageLicense {
  const { name, license, author }: Manifest = JSON.parse(
    readFileSync(path.join(directory, "package.json"), "utf8"),
  );
  if (!license) throw new Error(`Package ${name} has no "license" field`);

  const contents = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_NAME.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), "utf8"))
    .join("\n\n");
  const copyrightLines = (contents.match(COPYRIGHT_LINE) ?? []).map((line) => line.replace("#", "").trim());
  const authorName = (typeof author === "object" ? author.name : author)?.replace(/ [<(].*/, "");
  const copyright = copyrightLines.join("\n") || `By ${authorName ?? `the ${name} authors`}`;
  const text = contents
    .replace(COPYRIGHT_LINE, "")
    .replace(MIT_TITLE_LINE, "")
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{4,}/g, "")
        .replace(/\s+/g, " ")
        .trim(),
    )
    .filter(Boolean)
    .join("\n\n");
  return { name, license, copyright, text };
}

const directories = new Set([
  ...exportBundles()
    .flatMap(({ sourcePaths }) => sourcePaths)
    .flatMap((sourcePath) => PACKAGE_DIRECTORY.exec(sourcePath)?.[0] ?? []),
  ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
]);
const licensesByName = new Map(
  [...directories]
    .filter((directory) => !directory.includes("@fondly/"))
    .map((directory) => readPackageLicense(path.join(PROJECT_DIRECTORY, directory)))
    .map((entry) => [entry.name, entry]),
);
const licenses = [...licensesByName.values()].sort((first, second) => (first.name < second.name ? -1 : 1));
const texts = [...new Set(licenses.map(({ text }) => text).filter(Boolean))];
const packages = licenses.map(({ text, ...entry }) => {
  const licenseText = text || licenses.find((other) => other.license === entry.license && other.text)?.text;
  if (!licenseText)
    throw new Error(`No text was found for license ${entry.license} of package ${entry.name}`);
  return { ...entry, textIndex: texts.indexOf(licenseText) };
});

function formatRows(rows: unknown[]): string {
  return `[\n${rows.map((row) => JSON.stringify(row)).join(",\n")}\n]`;
}

writeFileSync(OUTPUT_PATH, `{"packages":${formatRows(packages)},"texts":${formatRows(texts)}}\n`);
console.log(`Wrote ${packages.length} packages and ${texts.length} license texts to ${OUTPUT_PATH}`);
