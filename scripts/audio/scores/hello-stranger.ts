/** "Hello, Stranger": acoustic pop in D major. Form: A B A'. The four-note motif has the title's rhythm. */
import type { Score, Section } from "../score";

const THEME = [
  "A4:2 F#5:4 r:2 E5:2 D5:4 r:2",
  "r:2 C#5:2 E5:2 F#5:2 E5:2 C#5:2 A#4:4",
  "B4:2 B5:4 r:2 A5:2 F#5:4 r:2",
  "r:2 D5:2 F#5:2 A5:2 C6:2 B5:2 A5:4",
  "D5:2 B5:4 r:2 A5:2 G5:4 r:2",
  "r:2 D5:2 G5:2 Bb5:2 A5:2 G5:2 E5:4",
  "F#5:4 A5:2 F#5:2 D#5:4 F#5:4",
  "G5:2 F#5:2 E5:4 C#5:4 r:4",
];

/** Returns one bar of the guitar rhythm. `secondChord` starts on the third beat. */
function createStrumBar(chord: string, secondChord = chord): string {
  return `${chord}:3 ${chord}:3 ${chord}:2 r:2 ${secondChord}:2 ${secondChord}:4`;
}

// D | F#7 | Bm | D7 | G | Gm6 | D B7 | Em7 A7
const THEME_ACCOMPANIMENT: Section["parts"] = [
  {
    instrument: "nylonGuitar",
    bars: [
      createStrumBar("A3+D4+F#4"),
      createStrumBar("A#3+E4+F#4"),
      createStrumBar("B3+D4+F#4"),
      createStrumBar("A3+C4+F#4"),
      createStrumBar("B3+D4+G4"),
      createStrumBar("Bb3+D4+G4"),
      createStrumBar("A3+D4+F#4", "A3+D#4+F#4"),
      createStrumBar("B3+D4+G4", "A3+C#4+G4"),
    ],
  },
  {
    instrument: "uprightBass",
    bars: [
      "D2:6 A2:2 D3:4 A2:4",
      "F#2:6 C#3:2 F#2:4 A#2:4",
      "B2:6 F#2:2 B2:4 F#2:4",
      "A2:6 A2:2 D2:4 F#2:4",
      "G2:6 D3:2 B2:4 D3:4",
      "G2:6 D3:2 Bb2:4 G2:4",
      "D3:6 A2:2 B2:4 F#2:4",
      "E2:6 G2:2 A2:4 C#2:4",
    ],
  },
  { drum: "kick", bars: ["X.....x.X......."] },
  { drum: "shaker", bars: ["x.Xxx.Xxx.Xxx.Xx"] },
];

const SECTION_A: Section = {
  barCount: 8,
  dynamics: [0.72, 0.76],
  parts: [
    { instrument: "flute", bars: THEME },
    { drum: "sideStick", bars: ["....X.......X...", "....X.....x.X..."] },
    ...THEME_ACCOMPANIMENT,
  ],
};

// Bm7 | E9 | Bm7 | E9 | Gmaj7 | F#m7 | Em7 | A7
const SECTION_B: Section = {
  barCount: 8,
  dynamics: [0.64, 0.82],
  parts: [
    {
      instrument: "piano",
      bars: [
        "D5+F#5:8 B5:6 A5:2",
        "D5+G#5:10 r:2 E5:2 F#5:2",
        "D5+A5:4 B5:4 F#5+D6:6 C#6:2",
        "G#5+B5:10 r:2 G#5:2 B5:2",
        "F#5+D6:6 D5+B5:6 G5:4",
        "E5+C#6:6 C#5+A5:6 F#5:4",
        "D5+B5:6 B4+G5:6 E5:4",
        "C#5+A5:2 r:2 C#5+A5:2 G5:2 E5:2 r:6",
      ],
    },
    {
      instrument: "nylonGuitar",
      bars: [
        "B3:2 D4:2 F#4:2 A4:4 F#4:2 D4:4",
        "G#3:2 D4:2 F#4:2 B4:4 F#4:2 D4:4",
        "B3:2 D4:2 F#4:2 A4:4 F#4:2 D4:4",
        "G#3:2 D4:2 F#4:2 B4:4 F#4:2 D4:4",
        createStrumBar("B3+D4+F#4"),
        createStrumBar("A3+C#4+E4"),
        createStrumBar("G3+B3+D4"),
        "A3+C#4+G4:2 r:2 A3+C#4+G4:6 r:6",
      ],
    },
    {
      instrument: "strings",
      bars: [
        "D4+A4:16",
        "D4+G#4:16",
        "D4+A4:16",
        "D4+G#4:16",
        "D4+B4:16",
        "E4+A4:16",
        "E4+B4:16",
        "E4+C#5:10 r:6",
      ],
    },
    {
      instrument: "uprightBass",
      bars: [
        "B2:12 F#2:4",
        "E2:12 G#2:4",
        "B2:12 F#2:4",
        "E2:12 F#2:4",
        "G2:6 D3:6 G2:4",
        "F#2:6 C#3:6 F#2:4",
        "E2:6 B2:6 G2:4",
        "A2:2 r:2 A2:4 r:2 G2:2 F#2:2 E2:2",
      ],
    },
    { drum: "kick", bars: ["X.......x......."] },
    { drum: "highConga", bars: ["....x.x.....x..."] },
    { drum: "lowConga", bars: ["..............x.", "..........x...xx"] },
    { drum: "shaker", bars: ["x.X.x.X.x.X.x.X."] },
  ],
};

const SECTION_A_REPRISE: Section = {
  barCount: 8,
  dynamics: [0.86, 0.78],
  parts: [
    { instrument: "flute", bars: THEME },
    { instrument: "glockenspiel", bars: THEME },
    {
      instrument: "pizzicato",
      bars: [
        "D4:4 r:2 A4:2 r:4 F#4:2 A4:2",
        "A#4:4 F#4:4 C#4:4 F#4:4",
        "D4:4 r:2 B4:2 r:4 F#4:2 B4:2",
        "C5:4 A4:4 F#4:4 D4:4",
        "G4:4 r:2 D5:2 r:4 G4:2 B4:2",
        "Bb4:4 G4:4 D4:4 G4:4",
        "A4:4 F#4:4 B4:4 A4:4",
        "B4:4 G4:4 A4:2 G4:2 E4:2 C#4:2",
      ],
    },
    { drum: "clap", bars: ["....x.......x...", "....x.x.....x..."] },
    { drum: "tambourine", bars: ["..x...x...x...x."] },
    ...THEME_ACCOMPANIMENT,
  ],
};

export const HELLO_STRANGER: Score = {
  beatsPerMinute: 120,
  mixer: {
    flute: { volume: 0.68, reverb: 0.45 },
    piano: { volume: 1, reverb: 0.45 },
    glockenspiel: { volume: 0.5, pan: 0.65, reverb: 0.5 },
    nylonGuitar: { volume: 0.51, pan: 0.34 },
    pizzicato: { volume: 0.53, pan: 0.7, reverb: 0.4 },
    strings: { volume: 0.36, pan: 0.64, reverb: 0.7 },
    uprightBass: { volume: 0.65, reverb: 0 },
    drums: { volume: 0.75, reverb: 0.2 },
  },
  sections: [SECTION_A, SECTION_B, SECTION_A_REPRISE],
};
