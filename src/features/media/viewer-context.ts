import { createContext, use } from "react";

/** What a page of the viewer needs from it. */
export interface Viewer {
  /** The heights of the bars that lie over the page. */
  barInsets: { top: number; bottom: number };
  isZoomed: boolean;
  setIsZoomed(isZoomed: boolean): void;
  toggleBars(): void;
  closeViewer(): void;
}

export const ViewerContext = createContext<Viewer | null>(null);

export function useViewer(): Viewer {
  const viewer = use(ViewerContext);
  if (!viewer) throw new Error("useViewer was called outside ViewerContext");
  return viewer;
}
