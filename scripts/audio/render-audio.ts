/**
 * Renders every file in assets/audio. Usage: npx tsx scripts/audio/render-audio.ts
 *
 * Requires these programs and data (Debian package names) and installs none of them:
 * fluidsynth, fluid-soundfont-gm, festival, festvox-us-slt-hts and ffmpeg 5.1 or later.
 */
import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { createAacCodecArgs } from "./ffmpeg";
import { LOCKED_OUT_MESSAGE, WORK_EMERGENCY_MESSAGE } from "./messages";
import { listMissingPrerequisites } from "./programs";
import { type LoopFormat, renderLoop } from "./render-loop";
import { renderMessage } from "./render-message";
import { A_YEAR_FONDLY } from "./scores/a-year-fondly";
import { HELLO_STRANGER } from "./scores/hello-stranger";
import { CHIMES_RINGTONE, CLASSIC_RINGTONE, MARIMBA_RINGTONE, PULSE_RINGTONE } from "./scores/ringtones";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../assets/audio");

// iOS does not play AAC as a notification sound. At 24 kHz, 20 s of PCM is under 1 MB.
const RINGTONE_FORMAT: LoopFormat = {
  sampleRate: 24_000,
  channelLayout: "mono",
  highPassHertz: 200,
  targetLufs: -12,
  codecArgs: ["-c:a", "pcm_s16le"],
};

// At 48 kHz, a multiple of 8 s is a whole number of 1024-sample AAC frames, so the loop ends without padding.
const MUSIC_FORMAT: LoopFormat = {
  sampleRate: 48_000,
  channelLayout: "stereo",
  highPassHertz: 40,
  targetLufs: -18,
  codecArgs: createAacCodecArgs("94k"),
};

const LOOPS = [
  { fileName: "ring_marimba.wav", score: MARIMBA_RINGTONE, format: RINGTONE_FORMAT },
  { fileName: "ring_chimes.wav", score: CHIMES_RINGTONE, format: RINGTONE_FORMAT },
  { fileName: "ring_classic.wav", score: CLASSIC_RINGTONE, format: RINGTONE_FORMAT },
  { fileName: "ring_pulse.wav", score: PULSE_RINGTONE, format: RINGTONE_FORMAT },
  { fileName: "wrapped_loop.m4a", score: A_YEAR_FONDLY, format: MUSIC_FORMAT },
  { fileName: "wrapped_new_faces.m4a", score: HELLO_STRANGER, format: MUSIC_FORMAT },
];

const MESSAGES = [
  { fileName: "message_locked_out.m4a", utterances: LOCKED_OUT_MESSAGE },
  { fileName: "message_work_emergency.m4a", utterances: WORK_EMERGENCY_MESSAGE },
];

const missingPrerequisites = listMissingPrerequisites();
if (missingPrerequisites.length > 0) {
  console.error(`Missing prerequisites: ${missingPrerequisites.join(", ")}`);
  process.exit(1);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "fondly-audio-"));
try {
  for (const { fileName, score, format } of LOOPS) {
    console.log(`Rendering ${fileName}`);
    renderLoop(score, format, path.join(OUTPUT_DIRECTORY, fileName), temporaryDirectory);
  }
  for (const { fileName, utterances } of MESSAGES) {
    console.log(`Rendering ${fileName}`);
    renderMessage(utterances, path.join(OUTPUT_DIRECTORY, fileName), temporaryDirectory);
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
