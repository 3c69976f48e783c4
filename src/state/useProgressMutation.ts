import { useEffect, useRef, useState } from "react";

import type { TaskOptions } from "@/services/backup/progress";
import type { Services } from "@/services/startServices";

import { type ServiceMutation, useServiceMutation } from "./useServiceMutation";

/** Its result is null when it was cancelled. */
export type ProgressMutation<Input, Result> = ServiceMutation<Input, Result | null> & {
  /** From 0 to 1. */
  fraction: number;
  cancel(): void;
};

/** A long mutation whose caller shows its progress and its error. Unmounting cancels it. */
export function useProgressMutation<Input, Result>(
  runTask: (services: Services, input: Input, options: TaskOptions) => Promise<Result>,
): ProgressMutation<Input, Result> {
  const [fraction, setFraction] = useState(0);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function runCancellableTask(services: Services, input: Input): Promise<Result | null> {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setFraction(0);
    try {
      return await runTask(services, input, { signal, onProgress: setFraction });
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    }
  }

  const mutation = useServiceMutation(runCancellableTask, { errorDisplay: "inline" });

  function cancel(): void {
    abortControllerRef.current?.abort();
    mutation.reset();
  }

  return { ...mutation, fraction, cancel };
}
