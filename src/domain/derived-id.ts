import { v5 as createNameBasedUuid } from "uuid";

// Part of the stored format: another namespace would give existing rows new ids.
const ID_NAMESPACE = "6f0c1d52-8a3e-4b7f-9c21-5d4e7a90b3c6";

/** Returns the same UUID on every device for the same `parts`. The server sees ids, so never pass user text. */
export function deriveId(...parts: string[]): string {
  return createNameBasedUuid(parts.join("/"), ID_NAMESPACE);
}
