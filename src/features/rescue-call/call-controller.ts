import type { Database } from "@/db/database";
import { readSetting, writeSetting } from "@/db/settings";
import { CALL_CHOICES_SETTING } from "@/domain/call-choices";
import { MINUTE_MS } from "@/domain/local-time";
import { QUICK_ACTION_TOKEN_SETTING } from "@/domain/quick-action";
import {
  applyCallEvent,
  type CallEvent,
  createStandbyCall,
  getNextDeadline,
  RESCUE_CALL_SETTING,
  type RescueCall,
} from "@/domain/rescue-call";
import { createObservable, type Observable } from "@/services/observable";
import type { Services } from "@/services/services";

/** Bounds the error after a change of the system clock, and keeps a distant call within setTimeout's range. */
const MAX_TIMER_DELAY_MS = MINUTE_MS;

/**
 * Holds the call in memory and writes it through to the database. The journal is covered in the same frame as the
 * event that demands it, and a busy or full database cannot delay answering or hanging up.
 */
export interface CallController {
  /** Undefined until the stored call and the event that launched the app have been applied. */
  call: Observable<RescueCall | null | undefined>;
  /** Starts following the database, the clock, notification taps and the quick action. Returns the stop function. */
  connectController(): () => void;
  /** Resolves to false when `call` could not be stored, in which case it rings only while the app is open. */
  saveCall(call: RescueCall): Promise<boolean>;
  sendEvents(...events: CallEvent[]): void;
}

export function createCallController(
  database: Database,
  { clock, createId, appStatus, notifier, quickAction }: Services,
): CallController {
  const publishedCall = createObservable<RescueCall | null | undefined>(undefined);
  let call: RescueCall | null = null;
  let choices = CALL_CHOICES_SETTING.defaultValue;
  let quickActionToken = QUICK_ACTION_TOKEN_SETTING.defaultValue;
  let hasUnsavedChange = false;
  let isConnected = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function publishCall(): void {
    clearTimeout(timer);
    if (!isConnected) return;
    publishedCall.setValue(call);

    // In the background the notifications ring instead.
    const deadline = call && getNextDeadline(call);
    if (deadline === null || appStatus.getValue() === "background") return;
    timer = setTimeout(applyElapsedTime, Math.min(deadline - clock.now(), MAX_TIMER_DELAY_MS));
  }

  function applyElapsedTime(): void {
    if (appStatus.getValue() !== "background") sendEvents("tick");
    publishCall();
  }

  async function saveCall(newCall: RescueCall): Promise<boolean> {
    call = newCall;
    hasUnsavedChange = true;
    publishCall();
    try {
      await database.runTransaction((transaction) => writeSetting(transaction, RESCUE_CALL_SETTING, newCall));
    } catch {
      return false;
    }
    if (call === newCall) hasUnsavedChange = false;
    return true;
  }

  function sendEvents(...events: CallEvent[]): void {
    if (!call) return;
    const newCall = events.reduce((result, event) => applyCallEvent(result, event, clock.now()), call);
    if (newCall !== call) void saveCall(newCall);
  }

  function startStandbyCall(selectedToken: string): void {
    if (selectedToken !== quickActionToken) return;
    void saveCall(createStandbyCall(choices, clock.now()));
    // After a failed write the registered token stays valid, so the action keeps working.
    void Promise.allSettled([
      database.runTransaction((transaction) =>
        writeSetting(transaction, QUICK_ACTION_TOKEN_SETTING, createId()),
      ),
    ]);
  }

  async function loadSettings(): Promise<void> {
    quickActionToken = await readSetting(database, QUICK_ACTION_TOKEN_SETTING).catch(() => quickActionToken);
    choices = await readSetting(database, CALL_CHOICES_SETTING).catch(() => choices);
    const storedCall = await readSetting(database, RESCUE_CALL_SETTING).catch(() => call);
    if (hasUnsavedChange) return;
    call = storedCall;
    publishCall();
  }

  function connectController(): () => void {
    let isStopped = false;
    const unsubscribeFunctions = [
      database.subscribeToChanges((tables) => {
        if (tables.has("device_settings")) void loadSettings();
      }),
    ];

    void loadSettings().then(() => {
      if (isStopped) return;
      sendEvents("launch");
      unsubscribeFunctions.push(
        notifier.onTap("call", ({ action }) => sendEvents("open", action)),
        quickAction.onSelect(startStandbyCall),
        appStatus.subscribe(applyElapsedTime),
      );
      isConnected = true;
      publishCall();
    });

    return () => {
      isStopped = true;
      isConnected = false;
      clearTimeout(timer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }

  return { call: publishedCall, connectController, saveCall, sendEvents };
}
