import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { useEffect, useState } from "react";

import type { Adapters } from "@/services/interfaces/adapters";
import type { Services } from "@/services/startServices";
import { fontAssets } from "@/theme/typography";

type StartupState =
  | { status: "starting" }
  | { status: "ready"; services: Services }
  | { status: "failed"; error: unknown; retry(): void };

/** Loads the fonts and starts the services. If the fonts fail, the app continues with the system font. */
export function useAppStartup(
  adapters: Adapters,
  start: (adapters: Adapters) => Promise<Services>,
): StartupState {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const [state, setState] = useState<StartupState>({ status: "starting" });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    start(adapters).then(
      (services) => setState({ status: "ready", services }),
      (error: unknown) => {
        adapters.logger.logError("startServices", error);
        setState({ status: "failed", error, retry: () => setAttemptCount(attemptCount + 1) });
      },
    );
  }, [adapters, start, attemptCount]);

  useEffect(() => {
    if (fontError) adapters.logger.logError("loadFonts", fontError);
  }, [adapters, fontError]);

  return areFontsLoaded || fontError ? state : { status: "starting" };
}
