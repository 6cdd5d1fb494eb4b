import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import which from "which";

export const SOUNDFONT_PATH = process.env.SOUNDFONT_PATH ?? "/usr/share/sounds/sf2/FluidR3_GM.sf2";
export const FESTIVAL_VOICE = "cmu_us_slt_arctic_hts";

/** Runs `program` without a shell and throws unless it exits with status 0. */
export function runProgram(
  program: string,
  args: string[],
  input?: string,
): { stdout: string; stderr: string } {
  const { error, status, stdout, stderr } = spawnSync(program, args, { input, encoding: "utf8" });
  if (error) throw error;
  if (status !== 0) throw new Error(`${program} exited with status ${status}:\n${stderr}`);
  return { stdout, stderr };
}

export function listMissingPrerequisites(): string[] {
  const missingNames = ["fluidsynth", "ffmpeg", "festival"].filter(
    (program) => !which.sync(program, { nothrow: true }),
  );
  if (!existsSync(SOUNDFONT_PATH)) missingNames.push(`fluid-soundfont-gm (SOUNDFONT_PATH=${SOUNDFONT_PATH})`);
  const hasVoice =
    !missingNames.includes("festival") &&
    runProgram("festival", ["--batch", "(print (voice.list))"]).stdout.includes(FESTIVAL_VOICE);
  if (!hasVoice) missingNames.push(`festvox-us-slt-hts (voice ${FESTIVAL_VOICE})`);
  return missingNames;
}
