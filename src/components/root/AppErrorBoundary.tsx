import { useQueryErrorResetBoundary } from "@tanstack/react-query";
import type { PropsWithChildren, ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";

import { useServices } from "@/state/services";

import { ErrorScreen } from "./ErrorScreen";

export function AppErrorBoundary({ children }: PropsWithChildren): ReactElement {
  const { logger, systemUi } = useServices();
  const { reset: resetFailedQueries } = useQueryErrorResetBoundary();

  function handleError(error: unknown): void {
    logger.logError("render", error);
    systemUi.hideSplashScreen();
  }

  return (
    <ErrorBoundary
      onError={handleError}
      onReset={resetFailedQueries}
      fallbackRender={({ resetErrorBoundary }) => (
        <ErrorScreen
          title="Something went wrong"
          message="Afterword couldn’t show this screen. Everything you saved is still on this phone."
          onRetry={resetErrorBoundary}
        />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
