import { type ReactNode, useEffect } from "react";

import { useServices } from "@/services/services-context";

import { deleteLeftoverArchives } from "./archive-files";

/** Runs at launch. A failure shows no error: the user cannot act on one, and the next launch repeats the deletion. */
export function ArchiveFileCleanup(): ReactNode {
  const services = useServices();
  useEffect(() => void Promise.allSettled([deleteLeftoverArchives(services)]), [services]);
  return null;
}
