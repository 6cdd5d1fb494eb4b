import { summarizeMediaBackup } from "./media-backup-summary";

it.each([
  [{ isEnabled: false }, { subtitle: "Off · 3 not backed up" }],
  [{ totalCount: 0 }, { subtitle: "No photos or videos yet" }],
  [{ backedUpCount: 4, queuedCount: 0, syncPhase: "offline" }, { subtitle: "4 of 4 backed up" }],
  [{ queuedCount: 0 }, { subtitle: "1 of 4 backed up · 3 on another device" }],
  [{ phase: "syncing" }, { subtitle: "1 of 4 backed up", fraction: 0.375 }],
  [{ syncPhase: "offline", failedCount: 1 }, { subtitle: "1 of 4 backed up · Paused" }],
  [{ failedCount: 3 }, { subtitle: "1 of 4 backed up", failure: "3 items didn't upload" }],
  [{ isMetered: true }, { subtitle: "1 of 4 backed up" }],
  [
    { isMetered: true, queuedVideoCount: 2, queuedVideoByteCount: 310e6 },
    { subtitle: "1 of 4 backed up", waitingVideos: "Waiting for Wi-Fi: 2 videos, 310 MB" },
  ],
  [
    { phase: "quota-exceeded" },
    { subtitle: "1 of 4 backed up", failure: "Backup storage is full. 3 items didn't fit." },
  ],
])(
  "summarizes %j as %j",
  (
    { isEnabled = true, isMetered = false, syncPhase = "idle", phase = "idle", ...counts },
    expectedSummary,
  ) => {
    const summary = summarizeMediaBackup({
      isEnabled,
      isMetered,
      syncPhase,
      uploadStatus: { phase, itemFraction: 0.5 },
      counts: { totalCount: 4, backedUpCount: 1, queuedCount: 3, failedCount: 0, ...counts },
    });

    expect(summary).toEqual(expectedSummary);
  },
);
