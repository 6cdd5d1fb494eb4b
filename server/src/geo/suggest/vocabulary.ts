// Each entry lists the interchangeable spellings of one word.
const STREET_TYPE_SPELLINGS = [
  ...["street st str", "road rd", "avenue ave av", "boulevard blvd bd", "drive dr", "lane ln", "court ct"],
  ...["place pl", "square sq", "close cl", "crescent cres", "terrace ter terr", "grove gr", "way wy"],
  ...["gardens garden gdns", "highway hwy", "parkway pkwy", "expressway expy", "turnpike tpke", "circle cir"],
  ...["trail trl", "alley aly", "parade pde", "route rte", "strasse str", "platz pl", "rue", "via"],
  ...["calle", "avenida av avda", "rua", "ulica ul"],
];
const OTHER_SPELLINGS = [
  ...["saint st", "sainte ste", "sankt st", "mount mt", "fort ft", "doctor dr", "park pk", "heights hts"],
  ...["north n", "south s", "east e", "west w", "northeast ne", "northwest nw", "southeast se"],
  ...["southwest sw", "centre center ctr", "theatre theater", "first 1st", "second 2nd", "third 3rd"],
  ...["fourth 4th", "fifth 5th", "sixth 6th", "seventh 7th", "eighth 8th", "ninth 9th", "tenth 10th"],
];

const SYNONYM_GROUPS = [...STREET_TYPE_SPELLINGS, ...OTHER_SPELLINGS].map((entry) => entry.split(" "));
const STREET_TYPES = new Set(STREET_TYPE_SPELLINGS.flatMap((entry) => entry.split(" ")));
const ORDINAL_SUFFIXES = ["", "st", "nd", "rd", "th"];
// People add and omit these freely, and "&" is normalized away.
const STOP_WORDS = new Set(["the", "and"]);

export function isStreetType(word: string): boolean {
  return STREET_TYPES.has(word);
}

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/** Returns `word` and its other spellings: "st" gives "street" and "saint", and "93" gives "93rd". */
export function listSynonyms(word: string): string[] {
  const digits = /^(\d+)(st|nd|rd|th)?$/.exec(word)?.[1];
  const forms = digits ? ORDINAL_SUFFIXES.map((suffix) => digits + suffix) : [word];
  const groups = SYNONYM_GROUPS.filter((group) => forms.some((form) => group.includes(form)));
  return [...new Set([...forms, ...groups.flat()])];
}
