import type { PreviewApp } from "../support/preview-app";

/** A walk through one feature on a fresh install. `captureScreen` saves the current screen in every variant. */
export type Scenario = (app: PreviewApp, captureScreen: (name: string) => Promise<void>) => Promise<void>;
