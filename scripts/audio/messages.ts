/** The caller's side of each Rescue Call. The text contains no names, because the user sets the caller's name. */

export interface Utterance {
  text: string;
  /** Silence after the utterance. A pause of 2 s or more is for the user's reply. */
  pauseSeconds: number;
}

export const LOCKED_OUT_MESSAGE: Utterance[] = [
  { text: "Hey, it's me. I'm so sorry, I know you're out tonight.", pauseSeconds: 2.2 },
  { text: "I locked myself out.", pauseSeconds: 0.1 },
  { text: "My keys are inside, and I think dinner is still in the oven.", pauseSeconds: 0.2 },
  { text: "Do you have my spare key?", pauseSeconds: 2.8 },
  { text: "I tried. The landlord isn't picking up.", pauseSeconds: 0.2 },
  { text: "How soon can you get here?", pauseSeconds: 3 },
  { text: "Okay. Thank you so much. I'll wait by the front door.", pauseSeconds: 2 },
  { text: "See you soon. Bye.", pauseSeconds: 0.4 },
];

export const WORK_EMERGENCY_MESSAGE: Utterance[] = [
  { text: "Hi, sorry to call when you're off. I just need a minute.", pauseSeconds: 2.2 },
  { text: "So, we have a problem.", pauseSeconds: 0.1 },
  { text: "The whole system just went down, and nobody else has access.", pauseSeconds: 2.8 },
  { text: "We tried that already. It has to be done in person.", pauseSeconds: 0.2 },
  { text: "How fast can you get here?", pauseSeconds: 3 },
  { text: "Okay, I'll tell them you're coming. I really owe you one.", pauseSeconds: 2 },
  { text: "Thanks. Bye.", pauseSeconds: 0.4 },
];
