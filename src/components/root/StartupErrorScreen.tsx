import { type ReactElement, useEffect } from "react";

import { getErrorMessage } from "@/domain/errors";
import type { SystemUi } from "@/services/interfaces/system";

import { ErrorScreen } from "./ErrorScreen";

interface StartupErrorScreenProps {
  error: unknown;
  systemUi: SystemUi;
  onRetry(): void;
}

const FALLBACK_MESSAGE =
  "Nothing was deleted. Try again, or restart your phone. Don’t reinstall Afterword, because that would remove your notes from this phone.";

export function StartupErrorScreen({ error, systemUi, onRetry }: StartupErrorScreenProps): ReactElement {
  useEffect(() => systemUi.hideSplashScreen(), [systemUi]);
  return (
    <ErrorScreen
      title="Your notes couldn’t be opened"
      message={getErrorMessage(error, FALLBACK_MESSAGE)}
      onRetry={onRetry}
    />
  );
}
