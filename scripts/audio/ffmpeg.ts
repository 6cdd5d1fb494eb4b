import { runProgram } from "./programs";

/** Floating-point samples cannot clip between processing stages. */
export const INTERMEDIATE_CODEC_ARGS = ["-c:a", "pcm_f32le"];

export function createAacCodecArgs(bitRate: string): string[] {
  return ["-c:a", "aac", "-b:a", bitRate, "-movflags", "+faststart"];
}

/** Applies `filterGraph` to `inputPaths` and returns ffmpeg's log. `outputArgs` ends with the output path. */
export function runFfmpeg(inputPaths: string[], filterGraph: string, outputArgs: string[]): string {
  return runProgram("ffmpeg", [
    ...["-hide_banner", "-nostdin", "-y"],
    ...inputPaths.flatMap((inputPath) => ["-i", inputPath]),
    ...["-filter_complex", filterGraph, "-map_metadata", "-1", "-bitexact"],
    ...outputArgs,
  ]).stderr;
}

/**
 * Returns filters that apply the constant gain from `inputPath`'s loudness to `targetLufs`, then limit peaks.
 * ffmpeg's loudnorm filter can vary its gain over time, which would leave a level step at a loop boundary.
 */
export function createLoudnessFilters(inputPath: string, targetLufs: number, sampleRate: number): string[] {
  const log = runFfmpeg([inputPath], "ebur128=framelog=verbose", ["-f", "null", "-"]);
  // ffmpeg also logs an empty summary (-70 LUFS) when it parses the graph. The last one is the measurement.
  const measuredLufs = Number([...log.matchAll(/I:\s+(\S+) LUFS/g)].at(-1)?.[1]);
  if (Number.isNaN(measuredLufs)) throw new Error(`ebur128 reported no loudness for ${inputPath}:\n${log}`);
  return [
    `volume=${targetLufs - measuredLufs}dB`,
    // Oversampling lets the limiter detect inter-sample peaks.
    `aresample=${4 * sampleRate}`,
    "alimiter=limit=-1.5dB:attack=10:release=120:level=false:latency=true",
    `aresample=${sampleRate}`,
  ];
}
