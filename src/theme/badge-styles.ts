import type MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import type { BadgeCode } from "@/domain/badges";

import type { Gradient } from "./colors";

interface BadgeStyle {
  glyph: keyof typeof MaterialCommunityIcons.glyphMap;
  colors: Gradient;
}

/** A sign's hue follows its element: red for fire, green for earth, violet for air, blue for water. */
export const BADGE_STYLES: Record<BadgeCode, BadgeStyle> = {
  zodiac_aries: { glyph: "zodiac-aries", colors: ["#FB9678", "#DC3A52"] },
  zodiac_taurus: { glyph: "zodiac-taurus", colors: ["#92D088", "#2B8A5E"] },
  zodiac_gemini: { glyph: "zodiac-gemini", colors: ["#C6A6F6", "#7A54D6"] },
  zodiac_cancer: { glyph: "zodiac-cancer", colors: ["#86CBF4", "#357ED4"] },
  zodiac_leo: { glyph: "zodiac-leo", colors: ["#FBB954", "#E0602A"] },
  zodiac_virgo: { glyph: "zodiac-virgo", colors: ["#B7CF6A", "#538C35"] },
  zodiac_libra: { glyph: "zodiac-libra", colors: ["#EBA5E8", "#A34CC4"] },
  zodiac_scorpio: { glyph: "zodiac-scorpio", colors: ["#6FA2EA", "#2B46A8"] },
  zodiac_sagittarius: { glyph: "zodiac-sagittarius", colors: ["#FB9A8C", "#CE3379"] },
  zodiac_capricorn: { glyph: "zodiac-capricorn", colors: ["#74C7A4", "#1F7468"] },
  zodiac_aquarius: { glyph: "zodiac-aquarius", colors: ["#A9ADF8", "#5A55D8"] },
  zodiac_pisces: { glyph: "zodiac-pisces", colors: ["#6FD6DA", "#2082B8"] },
  dates_1: { glyph: "heart", colors: ["#FCA0B0", "#E03C6C"] },
  dates_5: { glyph: "hand-back-right", colors: ["#FCB27E", "#E5594A"] },
  dates_10: { glyph: "glass-cocktail", colors: ["#F497CC", "#B5359C"] },
  dates_25: { glyph: "party-popper", colors: ["#6FD8C8", "#5F52D8"] },
  dates_50: { glyph: "trophy", colors: ["#F6CC58", "#BE7412"] },
  dates_100: { glyph: "crown", colors: ["#F4B658", "#8A2D8E"] },
  profiles_1: { glyph: "account-heart", colors: ["#F6A9C8", "#8A5CE0"] },
  profiles_5: { glyph: "account-multiple", colors: ["#7ED7C4", "#218C9C"] },
  profiles_10: { glyph: "account-group", colors: ["#92BCF8", "#4A62DA"] },
  profiles_25: { glyph: "book-heart", colors: ["#B896EE", "#5D36AE"] },
  same_profile_3: { glyph: "heart-multiple", colors: ["#F88E98", "#BF2750"] },
  same_profile_10: { glyph: "infinity", colors: ["#E68ABA", "#84246E"] },
  busy_week: { glyph: "lightning-bolt", colors: ["#FACC48", "#DC7416"] },
  streak_3: { glyph: "roller-skate", colors: ["#76D0EE", "#7856DC"] },
  streak_5: { glyph: "fire", colors: ["#FCA844", "#D62A36"] },
  places_5: { glyph: "compass", colors: ["#6CD4B2", "#15837E"] },
  places_10: { glyph: "map", colors: ["#98D47C", "#247FA6"] },
  same_place_3: { glyph: "coffee", colors: ["#DEAC7E", "#8C5034"] },
  first_green_flag: { glyph: "leaf", colors: ["#94DA84", "#23904C"] },
  first_red_flag: { glyph: "flag", colors: ["#F88C7C", "#C02C2E"] },
  rating_10: { glyph: "star", colors: ["#FAC858", "#E25668"] },
  weekend_double: { glyph: "popcorn", colors: ["#FAA070", "#A93A96"] },
  all_elements: { glyph: "creation", colors: ["#F8A85E", "#D2589E", "#4468D8"] },
  wrapped_year: { glyph: "gift", colors: ["#F0806E", "#A83886", "#4C2A9C"] },
};

export const CONFETTI_COLORS = ["#F2668B", "#F7B538", "#8E6BE0", "#45B8A1", "#5A9BEA", "#F58A5C"];
