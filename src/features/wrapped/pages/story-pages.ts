import type { ComponentType } from "react";

import type { StoryPageId } from "@/domain/wrapped-story";

import type { PageProps } from "../story/StoryPage";
import { BadgesPage } from "./BadgesPage";
import { BestDatePage } from "./BestDatePage";
import { FlagsPage } from "./FlagsPage";
import { NewFacesPage } from "./NewFacesPage";
import { NoDatesPage } from "./NoDatesPage";
import { OpeningPage } from "./OpeningPage";
import { PeoplePage } from "./PeoplePage";
import { PlacesPage } from "./PlacesPage";
import { SummaryPage } from "./SummaryPage";
import { TotalsPage } from "./TotalsPage";

interface PageDefinition {
  Page: ComponentType<PageProps>;
  /** Announced by screen readers. */
  title: string;
  durationMs: number;
}

export const STORY_PAGES: Record<StoryPageId, PageDefinition> = {
  opening: { Page: OpeningPage, title: "Welcome", durationMs: 5000 },
  noDates: { Page: NoDatesPage, title: "Dates", durationMs: 7000 },
  totals: { Page: TotalsPage, title: "Dates", durationMs: 8000 },
  people: { Page: PeoplePage, title: "People", durationMs: 9000 },
  bestDate: { Page: BestDatePage, title: "Best date", durationMs: 9000 },
  places: { Page: PlacesPage, title: "Places", durationMs: 9000 },
  flags: { Page: FlagsPage, title: "Flags", durationMs: 8000 },
  newFaces: { Page: NewFacesPage, title: "New Faces", durationMs: 16_000 },
  badges: { Page: BadgesPage, title: "Badges", durationMs: 8000 },
  summary: { Page: SummaryPage, title: "Summary", durationMs: Infinity },
};
