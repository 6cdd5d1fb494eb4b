/** "A Year, Fondly": a slow soul groove in F major. Form: A B. */
import type { Score, Section } from "../score";

// Fmaj9 | Am7 | Bbmaj7 | C9sus | Dm9 | Am7 | Gm9 | Cm7 F7
const SECTION_A: Section = {
  barCount: 8,
  dynamics: [0.64, 0.72],
  parts: [
    {
      instrument: "vibraphone",
      bars: [
        "r:2 A4:2 C5:2 E5:4 C5:2 G5:4",
        "E5:6 D5:2 C5:4 r:4",
        "r:2 Bb4:2 D5:2 F5:4 D5:2 A5:4",
        "G5:6 F5:2 D5:4 r:4",
        "r:2 D5:2 F5:2 A5:4 G5:2 E5:4",
        "E5:3 G5:3 E5:2 C5:6 A4:2",
        "Bb4:3 D5:3 F5:2 A5:4 G5:4",
        "G5:6 r:2 C5:2 Eb5:2 F5:2 A5:2",
      ],
    },
    {
      instrument: "electricPiano",
      bars: [
        "A3+C4+E4+G4:6 A3+C4+E4+G4:8 C4:2",
        "G3+C4+E4:6 G3+C4+E4:6 A3:2 C4:2",
        "A3+D4+F4:6 A3+D4+F4:8 D4:2",
        "Bb3+D4+F4:6 Bb3+D4+F4:6 G4:2 E4:2",
        "F3+A3+C4+E4:6 F3+A3+C4+E4:8 A3:2",
        "G3+C4+E4:6 G3+C4+E4:8 C4:2",
        "F3+Bb3+D4:6 F3+Bb3+D4:8 F4:2",
        "Bb3+Eb4+G4:8 A3+Eb4+F4:8",
      ],
    },
    {
      instrument: "electricBass",
      bars: [
        "F2:6 F2:2 r:2 C3:4 F2:2",
        "A2:6 A2:2 r:2 E2:4 A2:2",
        "Bb2:6 Bb2:2 r:2 F2:4 Bb2:2",
        "C3:6 G2:2 r:2 C2:4 C#2:2",
        "D2:6 D2:2 r:2 A2:4 D3:2",
        "A2:6 A2:2 r:2 E2:4 A2:2",
        "G2:6 G2:2 r:2 D2:4 G2:2",
        "C3:6 G2:2 F2:6 A2:2",
      ],
    },
    { drum: "kick", bars: ["X.....x...X.....", "X.....x...X...x."] },
    { drum: "sideStick", bars: ["....X.......X..."] },
    { drum: "hiHat", bars: ["X.x.X.x.X.x.X.x.", "X.x.X.xxX.x.X.xx"] },
  ],
};

const SECTION_B_DRUMS: Section["parts"] = [
  { drum: "kick", bars: ["X..x..X...X....."] },
  { drum: "snare", bars: ["....X.......X...", "....X.......X..x"] },
  { drum: "hiHat", bars: ["X.xxX.xxX.xxX.xx"] },
  { drum: "tambourine", bars: ["....x.......x..."] },
];

// Bbmaj7 | C/Bb | Am7 | Dm7
const SECTION_B_CRESCENDO: Section = {
  barCount: 4,
  dynamics: [0.76, 0.82],
  parts: [
    {
      instrument: "piano",
      bars: [
        "D5+D6:6 C6:2 A5:4 F5:2 A5:2",
        "C5+C6:6 Bb5:2 G5:4 E5:2 G5:2",
        "C5+C6:3 A5:3 G5:2 E5:4 G5:2 A5:2",
        "A4+F5:10 r:2 D5:2 F5:2",
      ],
    },
    {
      instrument: "electricPiano",
      bars: [
        "A3+D4+F4:6 A3+D4+F4:10",
        "G3+C4+E4:6 G3+C4+E4:10",
        "G3+C4+E4:6 G3+C4+E4:10",
        "A3+C4+F4:6 A3+C4+F4:10",
      ],
    },
    { instrument: "strings", bars: ["F4+A4:16", "E4+G4:16", "E4+A4:16", "F4+C5:16"] },
    { instrument: "harp", bars: ["r:16", "r:16", "r:16", "r:2 D4:1 F4:1 A4:1 C5:1 D5:1 F5:1 A5:8"] },
    {
      instrument: "electricBass",
      bars: [
        "Bb2:3 Bb2:3 F2:4 Bb2:4 F2:2",
        "Bb2:3 Bb2:3 G2:4 Bb2:4 G2:2",
        "A2:3 A2:3 E2:4 A2:4 E2:2",
        "D2:3 D2:3 A2:4 D3:4 A2:2",
      ],
    },
    { drum: "crash", bars: ["x...............", "................", "................", "................"] },
    ...SECTION_B_DRUMS,
  ],
};

// Gm7 | Am7 | Bbmaj7 Bbm6 | C9sus C7
const SECTION_B_DIMINUENDO: Section = {
  barCount: 4,
  dynamics: [0.84, 0.66],
  parts: [
    {
      instrument: "piano",
      bars: [
        "Bb4+Bb5:6 A5:2 G5:4 F5:2 G5:2",
        "C5+C6:6 A5:2 G5:4 A5:2 C6:2",
        "D5+D6:6 A5:2 Db5+Db6:4 Bb5:2 G5:2",
        "F5:4 G5:4 E5:6 r:2",
      ],
    },
    {
      instrument: "electricPiano",
      bars: [
        "Bb3+D4+F4:6 Bb3+D4+F4:10",
        "C4+E4+G4:6 C4+E4+G4:10",
        "A3+D4+F4:8 G3+Db4+F4:8",
        "Bb3+D4+F4:8 Bb3+C4+E4:8",
      ],
    },
    { instrument: "strings", bars: ["F4+Bb4:16", "G4+C5:16", "F4+D5:8 F4+Db5:8", "G4+C5:16"] },
    { instrument: "harp", bars: ["r:16", "r:16", "r:16", "r:8 E6:1 C6:1 Bb5:1 G5:1 E5:1 C5:1 Bb4:1 G4:1"] },
    {
      instrument: "electricBass",
      bars: [
        "G2:3 G2:3 D2:4 G2:4 G2:2",
        "A2:3 A2:3 E2:4 A2:4 A2:2",
        "Bb2:6 F2:2 Bb2:6 Bb2:2",
        "C3:6 G2:2 C2:6 E2:2",
      ],
    },
    ...SECTION_B_DRUMS,
  ],
};

export const A_YEAR_FONDLY: Score = {
  beatsPerMinute: 96,
  swing: 0.2,
  mixer: {
    vibraphone: { volume: 1, pan: 0.55, reverb: 0.55 },
    piano: { volume: 0.95, reverb: 0.5 },
    electricPiano: { volume: 0.35, pan: 0.38 },
    strings: { volume: 0.31, pan: 0.62, reverb: 0.7 },
    harp: { volume: 0.46, pan: 0.3, reverb: 0.6 },
    electricBass: { volume: 0.58, reverb: 0 },
    drums: { volume: 0.72, reverb: 0.2 },
  },
  sections: [SECTION_A, SECTION_B_CRESCENDO, SECTION_B_DIMINUENDO],
};
