import { Mutex } from "async-mutex";

import { UserFacingError } from "@/domain/errors";
import { MAX_RECORDING_DURATION_SEC } from "@/domain/notes/noteDraft";

import { cancelRecording, finishRecording, type Metering, startRecording } from "./recording";
import { createEmitter } from "../emitter";
import type { Unsubscribe } from "../interfaces/subscription";
import { requestPermission } from "../permissions/permissions";
import type { ServiceContext } from "../serviceContext";

export type StopReason = "user" | "timeLimit" | "interruption";

export type RecordingState =
  | { status: "idle" | "denied" }
  | { status: "recording"; draftId: string }
  | { status: "stopped"; draftId: string; reason: StopReason }
  | { status: "failed"; error: unknown };

/** The commands run one at a time, and never reject: a failure becomes the `failed` state. */
export interface RecordingSession {
  start(): Promise<void>;
  stop(): Promise<void>;
  /** Deletes the recording in progress. */
  cancel(): Promise<void>;
  /** Ends the recording when the user leaves without deciding. A substantial one remains as a draft. */
  close(): Promise<void>;
  /** True once the recording in progress is too long to delete without asking. */
  isSubstantial(): boolean;
  /** Both getters return the same object until it changes. */
  getState(): RecordingState;
  getMetering(): Metering;
  subscribe(listener: () => void): Unsubscribe;
}

const POLL_INTERVAL_MS = 80;
const SUBSTANTIAL_DURATION_SEC = 5;
const INITIAL_METERING: Metering = { durationSec: 0, levels: [] };

/** `beforeRecording` is awaited between the permission request and the start of the recorder. */
export function createRecordingSession(
  context: ServiceContext,
  preselectedPersonId: string | null,
  beforeRecording?: () => Promise<void>,
): RecordingSession {
  const emitter = createEmitter();
  const mutex = new Mutex();
  let state: RecordingState = { status: "idle" };
  let metering = INITIAL_METERING;
  let stopMonitoring: Unsubscribe | undefined;

  function runCommand(computeNextState: () => Promise<RecordingState>): Promise<void> {
    return mutex.runExclusive(async () => {
      try {
        state = await computeNextState();
      } catch (error) {
        if (!(error instanceof UserFacingError)) context.logger.logError("recordingSession", error);
        state = { status: "failed", error };
      }
      emitter.emit();
    });
  }

  function pollRecorder(): void {
    const { isRecording, durationMs, level } = context.recorder.getStatus();
    metering = { durationSec: durationMs / 1000, levels: [...metering.levels, level] };
    emitter.emit();
    if (metering.durationSec >= MAX_RECORDING_DURATION_SEC) void stop("timeLimit");
    else if (!isRecording || context.appLifecycle.getState() === "background") void stop("interruption");
  }

  function startMonitoring(): Unsubscribe {
    const interval = setInterval(pollRecorder, POLL_INTERVAL_MS);
    // Timers are suspended in the background, so that transition triggers a poll of its own.
    const unsubscribe = context.appLifecycle.subscribe(pollRecorder);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }

  function start(): Promise<void> {
    return runCommand(async () => {
      if (state.status === "recording") return state;
      if ((await requestPermission(context, "microphone")) !== "granted") return { status: "denied" };
      await beforeRecording?.();
      const draftId = await startRecording(context, preselectedPersonId);
      metering = INITIAL_METERING;
      stopMonitoring = startMonitoring();
      return { status: "recording", draftId };
    });
  }

  function endRecording(computeNextState: (draftId: string) => Promise<RecordingState>): Promise<void> {
    return runCommand(async () => {
      if (state.status !== "recording") return state;
      stopMonitoring?.();
      return computeNextState(state.draftId);
    });
  }

  function stop(reason: StopReason): Promise<void> {
    return endRecording(async (draftId) => {
      await finishRecording(context, draftId, metering);
      return { status: "stopped", draftId, reason };
    });
  }

  function cancel(): Promise<void> {
    return endRecording(async (draftId) => {
      await cancelRecording(context, draftId);
      return { status: "idle" };
    });
  }

  function close(): Promise<void> {
    if (!isSubstantial()) return cancel();
    return endRecording(async (draftId) => {
      await finishRecording(context, draftId, metering);
      return { status: "idle" };
    });
  }

  function isSubstantial(): boolean {
    return state.status === "recording" && metering.durationSec >= SUBSTANTIAL_DURATION_SEC;
  }

  return {
    start,
    stop: () => stop("user"),
    cancel,
    close,
    isSubstantial,
    getState: () => state,
    getMetering: () => metering,
    subscribe: emitter.subscribe,
  };
}
