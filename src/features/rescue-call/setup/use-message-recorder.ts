import { useEffect, useRef, useState } from "react";

import { useDatabase } from "@/db/hooks/database-context";
import { MINUTE_MS } from "@/domain/local-time";
import { useServices } from "@/services/services-context";

import { saveRecording } from "./call-files";

export const MAX_RECORDING_MS = 2 * MINUTE_MS;

type RecorderState =
  { status: "idle" | "starting" | "denied" | "failed" } | { status: "recording"; startedAt: number };

interface MessageRecorder {
  state: RecorderState;
  startRecording(): void;
  stopRecording(): void;
}

/** Records the user's own message. The time limit, leaving the app and unmounting all stop and save it. */
export function useMessageRecorder(): MessageRecorder {
  const services = useServices();
  const database = useDatabase();
  const { voiceRecorder, appStatus, clock, fileStore } = services;
  const [state, setState] = useState<RecorderState>({ status: "idle" });
  const stopControllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => stopControllerRef.current?.abort(), []);

  async function waitUntilStopped(stopController: AbortController): Promise<void> {
    const timer = setTimeout(() => stopController.abort(), MAX_RECORDING_MS);
    const unsubscribe = appStatus.subscribe((status) => {
      if (status === "background") stopController.abort();
    });
    await new Promise((resolve) => stopController.signal.addEventListener("abort", resolve));
    clearTimeout(timer);
    unsubscribe();
  }

  async function recordMessage(stopController: AbortController): Promise<RecorderState> {
    if (!(await voiceRecorder.requestPermission())) return { status: "denied" };

    const recording = await voiceRecorder.startRecording();
    if (stopController.signal.aborted) {
      await fileStore.deleteFile(await recording.stop());
      return { status: "idle" };
    }

    const startedAt = clock.now();
    setState({ status: "recording", startedAt });
    await waitUntilStopped(stopController);
    const durationMs = clock.now() - startedAt;
    await saveRecording(database, services, { uri: await recording.stop(), durationMs });
    return { status: "idle" };
  }

  return {
    state,
    startRecording() {
      setState({ status: "starting" });
      stopControllerRef.current = new AbortController();
      recordMessage(stopControllerRef.current).then(setState, () => setState({ status: "failed" }));
    },
    stopRecording: () => stopControllerRef.current?.abort(),
  };
}
