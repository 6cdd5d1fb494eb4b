import { type ClockReading, hasTimeoutExpired } from "@/domain/app-lock";
import { MINUTE_MS } from "@/domain/local-time";
import type { AuthenticationResult } from "@/services/authenticator";
import { createObservable, type Observable } from "@/services/observable";
import type { Services } from "@/services/services";
import { type AppVisibility, subscribeToVisibility } from "@/services/system-dialog";

/** "locked" has not prompted yet. The authentication results are locked too, after that result. */
export type LockedStatus = "locked" | "prompting" | Exclude<AuthenticationResult, "approved">;
type LockStatus = LockedStatus | "unlocked";

// On Android, leaving the app from an open picker sends no event, so only its duration can tell.
const DIALOG_TIMEOUT_MS = 5 * MINUTE_MS;

/** The state of one lock: the app's or the Vault's. */
export interface LockController {
  status: Observable<LockStatus>;
  /** Changes after `status`, so that content is locked before it is uncovered. */
  visibility: Observable<AppVisibility>;
  lockNow(): void;
  /** Does nothing while unlocked or prompting. */
  requestUnlock(): Promise<void>;
  /** Locks once the user has been away for `timeoutMs`, or never when it is null. Returns the stop function. */
  startAutoLock(timeoutMs: number | null): () => void;
}

export function createLockController(
  { appStatus, clock }: Pick<Services, "appStatus" | "clock">,
  initialStatus: "locked" | "unlocked",
  authenticateOwner: () => Promise<AuthenticationResult>,
): LockController {
  const status = createObservable<LockStatus>(initialStatus);
  const visibility = createObservable<AppVisibility>(appStatus.getValue());
  let lockCount = 0;
  let absence: { start: ClockReading; timeoutMs: number } | null = null;

  function readClocks(): ClockReading {
    return { wallTimeMs: clock.now(), monotonicTimeMs: performance.now() };
  }

  function lockNow(): void {
    lockCount += 1;
    absence = null;
    status.setValue("locked");
  }

  function applyTimeout(newVisibility: AppVisibility, timeoutMs: number): void {
    const isUnlocked = status.getValue() === "unlocked";
    if (newVisibility === "background") {
      if (isUnlocked && timeoutMs > 0) absence = { start: readClocks(), timeoutMs };
      else lockNow();
    } else if (newVisibility === "behind-dialog" && isUnlocked) {
      absence = { start: readClocks(), timeoutMs: Math.max(timeoutMs, DIALOG_TIMEOUT_MS) };
    } else if (newVisibility === "active") {
      if (absence && hasTimeoutExpired(absence.start, readClocks(), absence.timeoutMs)) lockNow();
      absence = null;
    }
  }

  return {
    status,
    visibility,
    lockNow,

    async requestUnlock() {
      if (status.getValue() === "unlocked" || status.getValue() === "prompting") return;
      const initialLockCount = lockCount;
      status.setValue("prompting");
      const result = await authenticateOwner();
      // An approval that arrives after the user has left must not unlock for whoever returns.
      if (lockCount === initialLockCount) status.setValue(result === "approved" ? "unlocked" : result);
    },

    startAutoLock(timeoutMs) {
      // The app can become active between this controller's creation and this subscription.
      if (appStatus.getValue() === "active") visibility.setValue("active");
      return subscribeToVisibility(appStatus, (newVisibility) => {
        if (timeoutMs === null) absence = null;
        else applyTimeout(newVisibility, timeoutMs);
        visibility.setValue(newVisibility);
      });
    },
  };
}
