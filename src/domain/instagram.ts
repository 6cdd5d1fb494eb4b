import { cleanPastedText } from "./pasted-text";

const HANDLE_PATTERN = /^(?!\.)(?!.*\.\.)[a-z0-9._]{1,30}(?<!\.)$/;
const PROFILE_LINK_PATTERN =
  /(?:^|\s)(?:https?:\/\/)?(?:www\.|m\.)?(?:instagram\.com|instagr\.am)(?:\/|$)(?:_u\/|stories\/)?@?([^/?#\s]*)/;

/** First path segments of Instagram links that do not name a profile. */
const RESERVED_SEGMENTS = new Set([
  "p",
  "reel",
  "reels",
  "tv",
  "explore",
  "accounts",
  "direct",
  "share",
  "stories",
  "highlights",
]);

/** Returns the lower-case handle in `name`, `@Name` or a profile link, or null when `text` holds none. */
export function parseInstagramHandle(text: string): string | null {
  const cleanText = cleanPastedText(text).toLowerCase();
  const linkSegment = PROFILE_LINK_PATTERN.exec(cleanText)?.[1];
  if (linkSegment !== undefined && RESERVED_SEGMENTS.has(linkSegment)) return null;

  const handle = linkSegment ?? cleanText.replace(/^@\s*/, "");
  return HANDLE_PATTERN.test(handle) ? handle : null;
}
