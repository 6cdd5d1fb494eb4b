/** Zero-based General MIDI program numbers. */
export const MIDI_PROGRAMS = {
  piano: 0,
  electricPiano: 4,
  fmPiano: 5,
  celesta: 8,
  glockenspiel: 9,
  vibraphone: 11,
  marimba: 12,
  nylonGuitar: 24,
  uprightBass: 32,
  electricBass: 33,
  pizzicato: 45,
  harp: 46,
  strings: 49,
  flute: 73,
  squareLead: 80,
};

/** General MIDI percussion note numbers. */
export const DRUM_NOTES = {
  kick: 36,
  sideStick: 37,
  snare: 38,
  clap: 39,
  hiHat: 42,
  crash: 49,
  tambourine: 54,
  highConga: 63,
  lowConga: 64,
  shaker: 82,
};

export interface Part {
  instrument: keyof typeof MIDI_PROGRAMS;
  /**
   * One string per 4/4 bar, repeated to fill the section. Each token is `pitch:duration`, with the duration
   * in sixteenth notes: "F#5:4" is a quarter note, "C4+E4+G4:8" a half-note chord and "r:2" an eighth rest.
   */
  bars: string[];
}

export interface DrumPart {
  drum: keyof typeof DRUM_NOTES;
  /** One character per sixteenth note: "X" is an accented hit, "x" a soft hit and "." a rest. */
  bars: string[];
}

export interface Section {
  barCount: number;
  /** Note velocity (0-1) at the start and the end of the section, interpolated linearly. */
  dynamics: [number, number];
  parts: (Part | DrumPart)[];
}

/** MIDI controller values, each from 0 to 1. A `pan` of 0.5 is the centre. */
interface ChannelSettings {
  volume: number;
  pan?: number;
  reverb?: number;
}

export type ChannelName = Part["instrument"] | "drums";

export interface Score {
  beatsPerMinute: number;
  /** Delay of every second sixteenth note, as a fraction of its duration. */
  swing?: number;
  mixer: Partial<Record<ChannelName, ChannelSettings>>;
  sections: Section[];
}
