import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const PLATFORMS = ["ios", "android"];

export interface PhoneBundle {
  platform: string;
  bytecodeByteCount: number;
  /** Relative to the project root, with a leading slash. */
  sourcePaths: string[];
}

function readBundle(outputDirectory: string, platform: string): PhoneBundle {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  const bytecodeName = readdirSync(bundleDirectory).find((name) => name.endsWith(".hbc"));
  if (!bytecodeName) throw new Error(`${bundleDirectory} holds no Hermes bytecode`);

  const bytecodePath = path.join(bundleDirectory, bytecodeName);
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bytecodePath}.map`, "utf8"));
  return { platform, bytecodeByteCount: statSync(bytecodePath).size, sourcePaths: sourceMap.sources };
}

/** Builds the release JavaScript bundle of each platform in a temporary directory, and describes it. */
export function exportBundles(): PhoneBundle[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "fondly-bundles-"));
  try {
    execFileSync("npx", ["expo", "export", "--source-maps", "--output-dir", outputDirectory], {
      cwd: path.resolve(__dirname, ".."),
      stdio: ["ignore", "ignore", "inherit"],
    });
    return PLATFORMS.map((platform) => readBundle(outputDirectory, platform));
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
