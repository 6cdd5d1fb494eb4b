import { writeFileSync } from "node:fs";
import path from "node:path";

import { createMidi, getDurationSeconds } from "./create-midi";
import { createLoudnessFilters, INTERMEDIATE_CODEC_ARGS, runFfmpeg } from "./ffmpeg";
import { runProgram, SOUNDFONT_PATH } from "./programs";
import type { Score } from "./score";

const SYNTHESIS_SAMPLE_RATE = 48_000;

export interface LoopFormat {
  sampleRate: number;
  channelLayout: "mono" | "stereo";
  highPassHertz: number;
  targetLufs: number;
  codecArgs: string[];
}

function synthesizeScore(score: Score, temporaryDirectory: string): string {
  const midiPath = path.join(temporaryDirectory, "score.mid");
  const outputPath = path.join(temporaryDirectory, "score.wav");
  writeFileSync(midiPath, createMidi(score));
  runProgram("fluidsynth", [
    ...["-ni", "-r", String(SYNTHESIS_SAMPLE_RATE), "-O", "float", "-F", outputPath, "--chorus=0"],
    ...["-o", "synth.reverb.room-size=0.65", "-o", "synth.reverb.damp=0.4", "-o", "synth.reverb.width=1"],
    ...[SOUNDFONT_PATH, midiPath],
  ]);
  return outputPath;
}

/** Renders `score` so that its last sample is continuous with its first. */
export function renderLoop(
  score: Score,
  format: LoopFormat,
  outputPath: string,
  temporaryDirectory: string,
): void {
  const durationSeconds = getDurationSeconds(score);
  const loopPath = path.join(temporaryDirectory, "loop.wav");
  const tailOverlapGraph = [
    `highpass=f=${format.highPassHertz},aformat=channel_layouts=${format.channelLayout},asplit[first][second]`,
    `[first]atrim=end=${durationSeconds}[body]`,
    `[second]atrim=start=${durationSeconds},asetpts=PTS-STARTPTS[tail]`,
    "[body][tail]amix=duration=first:normalize=false",
  ];
  runFfmpeg([synthesizeScore(score, temporaryDirectory)], tailOverlapGraph.join(";"), [
    ...INTERMEDIATE_CODEC_ARGS,
    loopPath,
  ]);

  // The resampler and the limiter have state, so they process three iterations and the second is kept.
  const sampleCount = Math.round(durationSeconds * format.sampleRate);
  const filters = [
    "concat=n=3:v=0:a=1",
    `aresample=${format.sampleRate}`,
    ...createLoudnessFilters(loopPath, format.targetLufs, format.sampleRate),
    `atrim=start_sample=${sampleCount}:end_sample=${2 * sampleCount}`,
    "asetpts=N/SR/TB",
  ];
  runFfmpeg([loopPath, loopPath, loopPath], filters.join(","), [...format.codecArgs, outputPath]);
}
