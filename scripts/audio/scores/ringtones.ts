/** Each ringtone's tempo and bar count give a duration of exactly 20 s. */
import type { Score } from "../score";

export const MARIMBA_RINGTONE: Score = {
  beatsPerMinute: 144,
  mixer: { marimba: { volume: 1, reverb: 0.25 } },
  sections: [
    {
      barCount: 12,
      dynamics: [0.9, 0.9],
      parts: [
        {
          instrument: "marimba",
          bars: [
            "A4:2 E5:2 C#5:1 E5:1 A5:2 r:2 F#5:2 E5:4",
            "D5:2 F#5:2 A5:1 B5:1 A5:2 r:2 E5:2 C#5:4",
            "B4:2 D5:2 F#5:1 A5:1 G#5:2 r:2 E5:2 B5:4",
            "A5:2 E5:2 A5+C#6:4 r:8",
          ],
        },
        {
          instrument: "marimba",
          bars: ["A3:6 E4:6 C#4:4", "D4:6 F#4:6 E4:4", "B3:6 E4:6 G#4:4", "E4:4 A3+A4:4 r:8"],
        },
      ],
    },
  ],
};

export const CHIMES_RINGTONE: Score = {
  beatsPerMinute: 96,
  mixer: { celesta: { volume: 1, reverb: 0.6 }, vibraphone: { volume: 0.75, reverb: 0.5 } },
  sections: [
    {
      barCount: 8,
      dynamics: [0.85, 0.85],
      parts: [
        {
          instrument: "celesta",
          bars: [
            "Eb5:1 Bb5:1 Eb6:1 F6:1 G6:3 Eb6:3 Bb5:6",
            "Ab5:1 C6:1 Eb6:1 G6:1 F6:3 Eb6:3 C6:6",
            "F5:1 Ab5:1 C6:1 Eb6:1 Ab6:3 G6:3 F6:2 D6:4",
            "Bb5:1 F6:1 G5+Eb6:8 r:6",
          ],
        },
        {
          instrument: "vibraphone",
          bars: ["Eb4+G4+Bb4:16", "Eb4+Ab4+C5:16", "F4+Ab4+C5:10 F4+Bb4+D5:6", "G4+Bb4+Eb5:10 r:6"],
        },
      ],
    },
  ],
};

// At 300 bpm, sixteenth notes alternate at 20 Hz, like the clapper between a telephone's two bells.
const BELL_TREMOLO_BAR = "C6:1 E6:1 ".repeat(8).trim();

export const CLASSIC_RINGTONE: Score = {
  beatsPerMinute: 300,
  mixer: { glockenspiel: { volume: 1, reverb: 0.3 } },
  sections: [
    {
      barCount: 25,
      dynamics: [0.9, 0.9],
      parts: [
        {
          instrument: "glockenspiel",
          bars: [BELL_TREMOLO_BAR, BELL_TREMOLO_BAR, "C6:1 E6:15", "r:16", "r:16"],
        },
      ],
    },
  ],
};

const PULSE_MELODY = [
  "G5:1 r:1 G5:1 D6:1 r:2 B5:2 G5:1 r:1 G5:1 E6:1 r:2 D6:2",
  "A5:1 r:1 A5:1 D6:1 r:2 B5:4 r:6",
];

export const PULSE_RINGTONE: Score = {
  beatsPerMinute: 120,
  mixer: {
    fmPiano: { volume: 1, reverb: 0.45 },
    squareLead: { volume: 0.36, reverb: 0.45 },
    electricPiano: { volume: 0.5 },
  },
  sections: [
    {
      barCount: 10,
      dynamics: [0.85, 0.85],
      parts: [
        { instrument: "fmPiano", bars: PULSE_MELODY },
        { instrument: "squareLead", bars: PULSE_MELODY },
        {
          instrument: "electricPiano",
          bars: ["E4+B4:3 E4+B4:3 E4+B4:2 C4+G4:3 C4+G4:3 C4+G4:2", "D4+A4:3 D4+A4:3 G4+D5:4 r:6"],
        },
      ],
    },
  ],
};
