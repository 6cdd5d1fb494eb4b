/** Removes what pasting and international keyboards add: direction marks, full-width forms and outer spaces. */
export function cleanPastedText(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .trim();
}
