import { Midi, type Track } from "@tonejs/midi";

import {
  type ChannelName,
  DRUM_NOTES,
  type DrumPart,
  MIDI_PROGRAMS,
  type Part,
  type Score,
  type Section,
} from "./score";

const STEPS_PER_BEAT = 4;
const STEPS_PER_BAR = 16;
const DRUM_CHANNEL = 9;
const CONTROLLERS = { volume: 7, pan: 10, reverb: 91, allNotesOff: 123 };
const REVERB_TAIL_SECONDS = 8;
const OFFBEAT_VELOCITY = 0.9;
const SOFT_HIT_VELOCITY = 0.68;
// The gap puts a note-off before the next note-on of the same pitch.
const NOTE_LENGTH_RATIO = 0.94;

interface Note {
  pitch: { name: string } | { midi: number };
  startStep: number;
  stepCount: number;
  velocity: number;
}

function assertBarLength(bar: string, stepCount: number): void {
  if (stepCount !== STEPS_PER_BAR) {
    throw new RangeError(`Bar "${bar}" has ${stepCount} sixteenth notes; expected ${STEPS_PER_BAR}`);
  }
}

function parsePitchedBar(bar: string): Note[] {
  const notes: Note[] = [];
  let startStep = 0;
  for (const token of bar.split(" ")) {
    const [, pitches, duration] = /^(r|[A-G][#b]?\d(?:\+[A-G][#b]?\d)*):(\d+)$/.exec(token) ?? [];
    if (!pitches) throw new SyntaxError(`Token "${token}" in bar "${bar}" does not match pitch:duration`);
    const stepCount = Number(duration);
    const velocity = startStep % STEPS_PER_BEAT === 0 ? 1 : OFFBEAT_VELOCITY;
    if (pitches !== "r") {
      notes.push(...pitches.split("+").map((name) => ({ pitch: { name }, startStep, stepCount, velocity })));
    }
    startStep += stepCount;
  }
  assertBarLength(bar, startStep);
  return notes;
}

function parseDrumBar(bar: string, drum: DrumPart["drum"]): Note[] {
  assertBarLength(bar, bar.length);
  return [...bar.matchAll(/x/gi)].map((match) => ({
    pitch: { midi: DRUM_NOTES[drum] },
    startStep: match.index,
    stepCount: 1,
    velocity: match[0] === "X" ? 1 : SOFT_HIT_VELOCITY,
  }));
}

/** Repeats `part` to fill `section` and applies its dynamics. Steps are relative to the section start. */
function expandPart(part: Part | DrumPart, section: Section): Note[] {
  const bars = part.bars.map((bar) => ("drum" in part ? parseDrumBar(bar, part.drum) : parsePitchedBar(bar)));
  const repeatCount = section.barCount / bars.length;
  if (!Number.isInteger(repeatCount)) {
    throw new RangeError(`barCount ${section.barCount} is not a multiple of the part's ${bars.length} bars`);
  }
  const [startVelocity, endVelocity] = section.dynamics;
  const velocityPerStep = (endVelocity - startVelocity) / (section.barCount * STEPS_PER_BAR);
  const repeatedBars = Array.from({ length: repeatCount }, () => bars).flat();
  return repeatedBars.flatMap((notes, barIndex) =>
    notes.map((note) => {
      const startStep = barIndex * STEPS_PER_BAR + note.startStep;
      return { ...note, startStep, velocity: note.velocity * (startVelocity + startStep * velocityPerStep) };
    }),
  );
}

function getOrCreateTrack(midi: Midi, score: Score, channelName: ChannelName): Track {
  const existingTrack = midi.tracks.find((track) => track.name === channelName);
  if (existingTrack) return existingTrack;
  const settings = score.mixer[channelName];
  if (!settings) throw new Error(`score.mixer has no entry for "${channelName}"`);

  const track = midi.addTrack();
  track.name = channelName;
  track.channel = channelName === "drums" ? DRUM_CHANNEL : midi.tracks.length - 1;
  if (channelName !== "drums") track.instrument.number = MIDI_PROGRAMS[channelName];
  track.addCC({ number: CONTROLLERS.volume, value: settings.volume, ticks: 0 });
  track.addCC({ number: CONTROLLERS.pan, value: settings.pan ?? 0.5, ticks: 0 });
  track.addCC({ number: CONTROLLERS.reverb, value: settings.reverb ?? 0.3, ticks: 0 });
  // FluidSynth stops rendering after the last event, which would truncate the reverb.
  track.addCC({
    number: CONTROLLERS.allNotesOff,
    value: 0,
    time: getDurationSeconds(score) + REVERB_TAIL_SECONDS,
  });
  return track;
}

/** Returns the duration of one pass through `score`, without the reverb tail. */
export function getDurationSeconds(score: Score): number {
  const barCount = score.sections.reduce((sum, section) => sum + section.barCount, 0);
  return (barCount * (STEPS_PER_BAR / STEPS_PER_BEAT) * 60) / score.beatsPerMinute;
}

/** Encodes `score` as a Standard MIDI File. */
export function createMidi(score: Score): Uint8Array {
  const midi = new Midi();
  midi.header.setTempo(score.beatsPerMinute);
  const convertToTicks = (step: number): number =>
    Math.round(((step + (step % 2) * (score.swing ?? 0)) * midi.header.ppq) / STEPS_PER_BEAT);

  let sectionStartStep = 0;
  for (const section of score.sections) {
    for (const part of section.parts) {
      const track = getOrCreateTrack(midi, score, "drum" in part ? "drums" : part.instrument);
      for (const { pitch, startStep, stepCount, velocity } of expandPart(part, section)) {
        const ticks = convertToTicks(sectionStartStep + startStep);
        const endTicks = convertToTicks(sectionStartStep + startStep + stepCount);
        const durationTicks = Math.round((endTicks - ticks) * NOTE_LENGTH_RATIO);
        track.addNote({ ...pitch, ticks, durationTicks, velocity });
      }
    }
    sectionStartStep += section.barCount * STEPS_PER_BAR;
  }
  return midi.toArray();
}
