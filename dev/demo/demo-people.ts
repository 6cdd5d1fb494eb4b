// Invented people. Days count from today, so the journal always has a past and a future.
import type { NewProfile } from "@/db/profiles";
import type { DateEntry } from "@/domain/date-entry";
import type { FlagKind } from "@/domain/flag";

export interface DemoDate extends Partial<Pick<DateEntry, "rating" | "notes" | "status">> {
  day: number;
  hour: number;
  place: string;
}

export interface DemoPerson {
  profile: NewProfile;
  /** Chemistry, Kindness, Humor, Shared values. */
  scores: number[];
  flags: { day: number; kind: FlagKind; text: string }[];
  dates: DemoDate[];
}

export const DEMO_PEOPLE: DemoPerson[] = [
  {
    profile: {
      name: "Maya",
      birthMonth: 8,
      birthDay: 2,
      birthYear: 1995,
      instagram: "maya.makes",
      phone: "+1 555 010 0142",
      email: "maya@example.com",
      whereWeMet: "A friend's housewarming",
      notes:
        "Ceramicist, teaches on Tuesdays. Grew up by the sea and wants to go back one day. Has a greyhound called Biscuit.",
    },
    scores: [8, 10, 9, 10],
    flags: [
      { day: -6, kind: "green", text: "Remembers the small things" },
      { day: -19, kind: "red", text: "Late twice without a text" },
      { day: -204, kind: "green", text: "Kind to every waiter" },
    ],
    dates: [
      { day: -325, hour: 10, place: "Little Owl Coffee", rating: 8, notes: "One coffee became three." },
      { day: -214, hour: 19.5, place: "Osteria Nove", rating: 9, notes: "Shared everything on the menu." },
      { day: -204, hour: 20, place: "Riverside Cinema", rating: 8, notes: "She cried at the trailer." },
      { day: -96, hour: 18, place: "Her studio", rating: 9, notes: "My bowl collapsed. Worth it." },
      { day: -47, hour: 19.5, place: "Osteria Nove", rating: 9, notes: "Talked about family for hours." },
      { day: -19, hour: 11, place: "Little Owl Coffee", rating: 9, notes: "Met Biscuit. I think I passed." },
      {
        day: -6,
        hour: 14,
        place: "Botanical Garden",
        rating: 10,
        notes: "Her first pottery show opens soon. Hates cilantro. Ask about her sister's move.",
      },
      { day: 0, hour: 19.5, place: "Osteria Nove", status: "planned" },
    ],
  },
  {
    profile: {
      name: "Theo",
      birthMonth: 10,
      birthDay: 9,
      birthYear: 1993,
      instagram: "theo_runs",
      phone: "+1 555 010 0177",
      whereWeMet: "Saturday run club",
      notes: "Physiotherapist. Training for a spring marathon. Makes his own hot sauce.",
    },
    scores: [9, 8, 9, 8],
    flags: [
      { day: -30, kind: "green", text: "Plans ahead" },
      { day: -160, kind: "green", text: "Calls his grandmother weekly" },
    ],
    dates: [
      { day: -268, hour: 9, place: "Little Owl Coffee", rating: 7, notes: "Both still in running gear." },
      { day: -241, hour: 19, place: "Riviera Wine Bar", rating: 8, notes: "Funnier than I expected." },
      {
        day: -209,
        hour: 13,
        place: "Botanical Garden",
        rating: 9,
        notes: "Picnic, then caught in the rain.",
      },
      { day: -160, hour: 19, place: "His place", rating: 8, notes: "Tacos. Very hot sauce." },
      { day: -30, hour: 20, place: "Riverside Cinema", rating: 8, notes: "Talked through the credits." },
      { day: -1, hour: 18, place: "Riverside Cinema", status: "planned" },
      { day: 8, hour: 12, place: "Botanical Garden", status: "planned" },
    ],
  },
  {
    profile: {
      name: "Noor",
      birthMonth: 3,
      birthDay: 4,
      statedAge: 29,
      instagram: "noor.k",
      whereWeMet: "The library's poetry night",
      notes: "Public defender. Reads two books at once. Doesn't drink.",
    },
    scores: [7, 9, 7, 8],
    flags: [
      { day: -7, kind: "green", text: "Asks real questions" },
      { day: -75, kind: "red", text: "Work always comes first" },
    ],
    dates: [
      { day: -200, hour: 18, place: "Little Owl Coffee", rating: 8, notes: "Swapped favorite first lines." },
      { day: -194, hour: 20, place: "Riverside Cinema", rating: 7, notes: "Subtitles and licorice." },
      { day: -75, hour: 19, place: "Osteria Nove", rating: 7, notes: "Two work calls, great pasta." },
      { day: -12, hour: 15, place: "City Art Museum", rating: 8, notes: "One painting, forty minutes." },
      {
        day: -7,
        hour: 10,
        place: "Little Owl Coffee",
        rating: 8,
        notes: "Brought me her own copy of a book.",
      },
    ],
  },
  {
    profile: {
      name: "Jules",
      birthMonth: 4,
      birthDay: 11,
      birthYear: 1997,
      phone: "+1 555 010 0119",
      whereWeMet: "A dating app",
      notes: "Sound engineer. Climbs. Night owl.",
    },
    scores: [9, 6, 8, 5],
    flags: [
      { day: -197, kind: "green", text: "Makes me laugh until it hurts" },
      { day: -140, kind: "red", text: "Goes quiet for days" },
      { day: -58, kind: "red", text: "Cancelled an hour before" },
    ],
    dates: [
      { day: -211, hour: 21, place: "Riviera Wine Bar", rating: 8, notes: "Closed the place." },
      { day: -197, hour: 17, place: "The climbing wall", rating: 9, notes: "Reached the top. Eventually." },
      { day: -140, hour: 21, place: "Riviera Wine Bar", rating: 6, notes: "Somewhere else tonight." },
      { day: -58, hour: 20, place: "Osteria Nove", status: "cancelled" },
      { day: -24, hour: 21, place: "Blue Room Jazz Club", rating: 7, notes: "Knew the whole band." },
      { day: 5, hour: 18, place: "The climbing wall", status: "planned" },
    ],
  },
  {
    profile: {
      name: "Iris",
      birthMonth: 1,
      birthDay: 19,
      birthYear: 1994,
      instagram: "iris.in.bloom",
      whereWeMet: "Farmers' market",
      notes: "Florist. Up at four most days.",
    },
    scores: [6, 8, 6, 7],
    flags: [{ day: -128, kind: "green", text: "Says what she means" }],
    dates: [
      { day: -146, hour: 11, place: "Botanical Garden", rating: 7, notes: "Named every plant in Latin." },
      { day: -128, hour: 18, place: "Osteria Nove", rating: 7, notes: "Early dinner, easy company." },
      { day: -35, hour: 10, place: "Little Owl Coffee", rating: 6, notes: "Maybe better as friends?" },
    ],
  },
  {
    profile: { name: "Sam", zodiac: "taurus", whereWeMet: "Pub quiz" },
    scores: [],
    flags: [{ day: -52, kind: "green", text: "Gracious loser" }],
    dates: [
      { day: -52, hour: 19, place: "Riviera Wine Bar", rating: 7, notes: "Knows every capital city." },
      { day: 15, hour: 19, place: "Riverside Cinema", status: "planned" },
    ],
  },
  {
    profile: {
      name: "Elena",
      birthMonth: 6,
      birthDay: 7,
      birthYear: 1991,
      email: "elena@example.com",
      notes: "Architect. Wants to live in Lisbon.",
    },
    scores: [7, 5, 7, 4],
    flags: [
      { day: -470, kind: "green", text: "Endlessly curious" },
      { day: -410, kind: "red", text: "Talks about her ex a lot" },
    ],
    dates: [
      { day: -505, hour: 19, place: "Riviera Wine Bar", rating: 8, notes: "Sketched the room on a napkin." },
      {
        day: -470,
        hour: 14,
        place: "City Art Museum",
        rating: 7,
        notes: "Preferred the building to the art.",
      },
      { day: -410, hour: 20, place: "Osteria Nove", rating: 5, notes: "Three of us, counting the ex." },
    ],
  },
  {
    profile: {
      name: "Kai",
      birthMonth: 11,
      birthDay: 2,
      instagram: "kai.afloat",
      notes: "Teaches sailing in summer.",
    },
    scores: [8, 4, 5, 3],
    flags: [{ day: -560, kind: "red", text: "Rude to the taxi driver" }],
    dates: [
      { day: -580, hour: 16, place: "The marina", rating: 8, notes: "Let me steer." },
      { day: -560, hour: 20, place: "Riviera Wine Bar", rating: 4, notes: "A different person on land." },
    ],
  },
  {
    profile: {
      name: "Álvaro",
      birthMonth: 12,
      birthDay: 5,
      birthYear: 1992,
      instagram: "alvaro.r92",
      whereWeMet: "Salsa class",
      notes: "From Seville. Cooks for twenty when four are coming.",
    },
    scores: [8, 8, 8, 6],
    flags: [{ day: -690, kind: "green", text: "Generous with his time" }],
    dates: [
      { day: -720, hour: 21, place: "Blue Room Jazz Club", rating: 9, notes: "Danced badly, happily." },
      { day: -690, hour: 19, place: "His kitchen", rating: 8, notes: "Paella for a small village." },
      { day: -655, hour: 19, place: "Osteria Nove", rating: 7, notes: "He may move back to Spain." },
    ],
  },
  {
    profile: {
      name: "Priya",
      birthMonth: 9,
      birthDay: 14,
      birthYear: 1996,
      whereWeMet: "A cousin's wedding",
      notes: "Junior doctor, on nights half the month.",
    },
    scores: [7, 9, 8, 8],
    flags: [{ day: -790, kind: "green", text: "Listens properly" }],
    dates: [
      { day: -815, hour: 9, place: "Little Owl Coffee", rating: 8, notes: "Her dinner, my breakfast." },
      { day: -790, hour: 15, place: "Botanical Garden", rating: 8, notes: "Both fell asleep on the lawn." },
    ],
  },
  {
    profile: {
      name: "Søren",
      birthMonth: 2,
      birthDay: 29,
      archived: true,
      notes: "Furniture maker. Moved home to Aarhus.",
    },
    scores: [6, 9, 5, 7],
    flags: [{ day: -930, kind: "green", text: "Honest about leaving" }],
    dates: [
      { day: -1010, hour: 18, place: "Little Owl Coffee", rating: 7, notes: "Comfortable silences." },
      { day: -975, hour: 20, place: "Riverside Cinema", rating: 7, notes: "A very long Danish film." },
      { day: -930, hour: 19, place: "Osteria Nove", rating: 8, notes: "A good goodbye." },
    ],
  },
  {
    profile: {
      name: "Łukasz",
      birthMonth: 7,
      birthDay: 1,
      birthYear: 1990,
      archived: true,
      notes: "Plays chess online during dinner.",
    },
    scores: [4, 5, 6, 3],
    flags: [{ day: -1060, kind: "red", text: "Never asked me a question" }],
    dates: [
      { day: -1060, hour: 19, place: "Riviera Wine Bar", rating: 3, notes: "Lost to a stranger in Ohio." },
    ],
  },
];
