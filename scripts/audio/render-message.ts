import path from "node:path";

import { createAacCodecArgs, createLoudnessFilters, INTERMEDIATE_CODEC_ARGS, runFfmpeg } from "./ffmpeg";
import type { Utterance } from "./messages";
import { FESTIVAL_VOICE, runProgram } from "./programs";

const SAMPLE_RATE = 16_000;
const TARGET_LUFS = -16;
const CODEC_ARGS = createAacCodecArgs("40k");
// Time for the user to raise the phone and say hello.
const INITIAL_DELAY_MILLISECONDS = 1500;
// Each two-pole filter is applied twice, for 24 dB per octave.
const TELEPHONE_BAND_PASS = "highpass=f=300,highpass=f=300,lowpass=f=3400,lowpass=f=3400";

export function renderMessage(utterances: Utterance[], outputPath: string, temporaryDirectory: string): void {
  const utterancePaths = utterances.map(({ text, pauseSeconds }, index) => {
    const speechPath = path.join(temporaryDirectory, "speech.wav");
    const paddedPath = path.join(temporaryDirectory, `utterance-${index}.wav`);
    runProgram("text2wave", ["-eval", `(voice_${FESTIVAL_VOICE})`, "-o", speechPath], text);
    runFfmpeg([speechPath], `aresample=${SAMPLE_RATE},apad=pad_dur=${pauseSeconds}`, [
      ...INTERMEDIATE_CODEC_ARGS,
      paddedPath,
    ]);
    return paddedPath;
  });

  const callPath = path.join(temporaryDirectory, "call.wav");
  const telephoneGraph = [
    `concat=n=${utterances.length}:v=0:a=1,adelay=${INITIAL_DELAY_MILLISECONDS}[speech]`,
    // Without a noise floor, a pause sounds like a dropped call.
    `anoisesrc=color=pink:amplitude=0.002:sample_rate=${SAMPLE_RATE}:seed=1[noise]`,
    `[speech][noise]amix=duration=first:normalize=false,${TELEPHONE_BAND_PASS},acompressor=threshold=-28dB:ratio=3:attack=5:release=80`,
  ];
  runFfmpeg(utterancePaths, telephoneGraph.join(";"), [...INTERMEDIATE_CODEC_ARGS, callPath]);
  runFfmpeg([callPath], createLoudnessFilters(callPath, TARGET_LUFS, SAMPLE_RATE).join(","), [
    ...CODEC_ARGS,
    outputPath,
  ]);
}
