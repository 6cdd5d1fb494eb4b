/** Returns "1 date" or "1,200 dates". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  const groupedDigits = String(count).replace(/\B(?=(\d{3})+$)/g, ",");
  return `${groupedDigits} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with middle dots: "Leo · 31". */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Returns the first letter or digit of `name` in upper case, or its first character when it has neither. */
export function getInitial(name: string): string {
  return (/[\p{L}\p{N}]\p{M}*/u.exec(name)?.[0] ?? [...name][0] ?? "").toUpperCase();
}
