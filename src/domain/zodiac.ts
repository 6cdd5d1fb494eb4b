export const ZODIAC_SIGNS = [
  "aries",
  "taurus",
  "gemini",
  "cancer",
  "leo",
  "virgo",
  "libra",
  "scorpio",
  "sagittarius",
  "capricorn",
  "aquarius",
  "pisces",
] as const;

export type ZodiacSign = (typeof ZODIAC_SIGNS)[number];

/** The first day of each tropical sign, in calendar order. */
const SIGN_STARTS: { sign: ZodiacSign; month: number; day: number }[] = [
  { sign: "aquarius", month: 1, day: 20 },
  { sign: "pisces", month: 2, day: 19 },
  { sign: "aries", month: 3, day: 21 },
  { sign: "taurus", month: 4, day: 20 },
  { sign: "gemini", month: 5, day: 21 },
  { sign: "cancer", month: 6, day: 21 },
  { sign: "leo", month: 7, day: 23 },
  { sign: "virgo", month: 8, day: 23 },
  { sign: "libra", month: 9, day: 23 },
  { sign: "scorpio", month: 10, day: 23 },
  { sign: "sagittarius", month: 11, day: 22 },
  { sign: "capricorn", month: 12, day: 22 },
];

/** Returns the tropical sign of a birthday; `month` is 1 to 12. */
export function getZodiacSign({ month, day }: { month: number; day: number }): ZodiacSign {
  const latestStart = SIGN_STARTS.findLast(
    (start) => start.month < month || (start.month === month && start.day <= day),
  );
  return latestStart?.sign ?? "capricorn";
}

export function formatZodiacSign(sign: ZodiacSign): string {
  return sign.charAt(0).toUpperCase() + sign.slice(1);
}
