import type { ReactNode } from "react";

import type { ProfileOverview } from "@/db/profile-overview";

/** What the one-column and two-column layouts arrange. The screen keeps the state, so it survives a switch between them. */
export interface ProfileLayoutProps {
  overview: ProfileOverview;
  menuButton: ReactNode;
  ratingsSection: ReactNode;
  flagsSection: ReactNode;
  detailsSection: ReactNode;
  astroButton: ReactNode;
  dateIdeasButton: ReactNode;
}
